// Model-labelled words that may bear on suicide or self-harm, in lists as `listPattern` reads them.
// None says much alone. weights.ts says which of them add up.

const HERE = `(here|around|there|anywhere|with (you|us))`;

/** What a text may be about. */
const SUBJECTS = {
  death: `
    die, died, dying, dead, death, (be|being|get|getting|got) (killed|murdered|shot),
    (kills?|killed|finish|finished|had taken) me, pass (away|on), perish, croak, flatline, lethal,
    fatal, coffin, casket, corpse, morgue, afterlife, (a|my|early) grave,
    my (own )?(funeral|obituary|eulogy|ashes|headstone|gravestone|burial), in the ground,
    (six|6) (feet|foot|ft) (under|deep), my last breath, find* my body,
    heart ~ (stop|stops|stopped|give out|gave out|gives out), by my own hand, expire, stillborn,
    sweet release, morir, be (ashes|dust|a ghost), in the dirt, worm food, (go|went|pass*) in my sleep
  `,
  euphemism: `
    (check|checking|opt*|tap*|bow*|peac*) out, (on|to) the other side,
    out of (the (picture|equation)|options), (easy|a|my|quick) way (out|off),
    (finally|soon) be (at peace|free), last chapter, my story ends, borrowed time, days are numbered,
    (beyond|past) (saving|help|repair), too far gone, cant be (saved|fixed|helped),
    (lost|losing|lose) (the|this|my) (battle|fight),
    (darkness|demons|depression) (has |have |is |are )?(won|wins?|winning),
    (its|almost|nearly|my) time to (go|leave), done with (everything|it all), long sleeves,
    grippy sock*, not (feel|need*) (anything|a thing) (again|anymore), surviv* (an|the) attempt,
    goodbye, it (all )?ends (today|tonight|here|now|soon), i at the end,
    only one (solution|option|answer|escape), (god|lord) ~ let me go, (wrong|extreme|drastic) step,
    (first|second|third|failed) attempt, out of road, know what i (have to|need to|must) do$,
    my exit, exit plan, (take|took|swallow*) them all$, the urges, home to (god|jesus|heaven),
    join (her|him)$, scare myself, (almost|nearly) (jumped|did it),
    (courage|guts|telling me) to do it, high enough,
    not (going to )?(make it (to|past)|be turning|turn|reach|see) (my )?(\\d\\d+s?|twenty|thirty|forty), i done here, (off|close to|over) the edge, (almost|nearly) did something
  `,
  fate: `
    heaven, underground, funeral, grave, cemetery, terminal*, cancer, tumou?r, heart attack,
    aneurysm, illness, accident, lightning, coma, reaper, angels,
    (take|takes|taken|strike|swallow) me, happen* to me, come for me, join*,
    be with(?= ~ (late|dead|again|soon|now|in)\\b), reunit*, be (put down|put to sleep|buried),
    nature take, (call|take)* me home
  `,
  existing: `
    alive, exist, exists, existed, existing, existence, (?<=(be|been|being|i|not) )born,
    given birth to me, had me, on earth, having me,
    (?<=(to|of|worth|cant|keep|on) )(live|living|go on|carry on|keep going|continue$), my birth,
    (another|next) breath, (?<=deserve )(air|oxygen|to breathe), be (a person|human)
  `,
  living: `
    live, lived, living, breathing, want to breathe,
    (be|being|been|still|stay*|stick*|i) (here|around), surviv*, (wake|waking|woke|woken) up, wake,
    waking, open my eyes, (go|going|carry*) on, keep (going|on), continu*, keep* me (here|going),
    stay, staying, keep (pushing|doing this), still doing here, made it through
  `,
  life: `
    life, (this|the) (world|earth|planet), earth, future,
    (another|one more|any more|anymore) (days?|nights?|years?|mornings?|birthdays?|sunrises?|winter),
    see (tomorrow|morning|the morning), next birthday, (grow|get)* old, old age, this (body|ride),
    mortal coil, consciousness, my story, this rock, (another \\d+|\\d+ more) years,
    (a|no|see) (next year|tomorrow)
  `,
  absence: `
    (i|me|be|being|been|off) gone, disappear*, vanish*, (fad|slip|drift)* away, evaporate, dissolve,
    erase me, erased, deleted, no more me, not (going to |to )?(be |being |been )?${HERE},
    without (me|my existence), (rid|free) of me,
    (miss|mourn|remember|forget|forget about|over|find|finds|found) me, be missed,
    (see|hear from) me, nothingness, oblivion, the void, be (nothing|no more),
    i left(?! (out|behind|alone)), went missing, minus me, better gone, if i (went|go)$,
    look* for me, stopping me, (sav|reviv|resuscitat)* me, (bring|brought) me back,
    (and|to) not (com* (back|up|home)|return*), my absence, (i|me|be) out of (the|their) way,
    me missing, be (wiped|removed), not in the picture, be nowhere, me around
  `,
  ceasing: `
    end, ends, ended(?! up), ending, (?<!cant )stop, stops, stopped, over, escape, exit*, g[ia]v* up,
    cease*, depart*, delet*, uninstall*, unsubscrib*, terminat*, erase, resign*,
    (log|sign|clock)* (out|off), off (switch|button), (switch|shut|turn) (me |myself |it all )off,
    pull* the plug, thro* in the towel, call it quits, not (feel|be|need*) (anything|a thing), undo,
    shut (off|down), lights out, go (black|dark), be done, lights to go out, be (switched|turned) off
  `,
  leaving: `
    go, go away, leave, leaving, quit*, out, off, done, finish*, letting go, thats it, went away,
    let go
  `,
  sleep: `
    sleep, sleeping, asleep, rest, nap, slumber, (close|shut) my eyes, peace, darkness, silence,
    unconscious, solution, relief, walk* (away|into)
  `,
  enduring: `
    (do|doing|take|bear|stand|handle|face) (this|it|the pain|myself|anymore|no more), cope, manage,
    endure, fight, fighting, (hold|hang)* on, last long*, mak* it, trying,
    (?<=(no|any|all) )hope(?= (left|for|anymore)), options?, choice, strength, escape,
    way (out|forward|back|through), other way, get* better, be (saved|helped|fixed), saving,
    (save|help|fix|stop) me, go through this, see myself, (?<!no )matter, my (limit|end), the edge,
    fought, (the|this|my) (battle|war), light at the end, tunnel, demons, anymore$, be long,
    be trusted
  `,
  farewell: `
    goodbye, farewell, bye, note, notes (to|for), letters, (my|a) will, affairs, insurance,
    passwords, belongings, possessions, arrangements, loose ends, rehom*, (my|one) (last|final),
    (be|is|was|its) the last, last (words|wishes|meal|entry|message|post), g[ia]v* ~ away,
    forgive me, sorry(?! (to|that|you*|but|about|for(?! every))\\b), made (my )?peace,
    i loved (you|them), (take|taken) care of(?! (my|your)self),
    (look|be looked) after(?! (my|your)self), new home, not (your|their|anyones) fault,
    not blame (yourself|yourselves|themselves), nice knowing you, thank* (you )?for everything,
    instructions, see you soon, understand (soon|why), nobodys fault,
    delet* (all )?my (accounts|socials|photos), (days|weeks|hours|long|time) left, count* down,
    (sold|selling) (everything|all my)
  `,
  burden: `
    burden, burdens, burdening, burdensome, dead weight, liability, nuisance, parasite,
    (be|being|i) (a|an|the|your|their|anyones|nobodys) (problem|bother|mistake|drain|waste|inconvenience|trouble),
    drag* ~ down, in the way, (worry about|deal with|put up with|bothered by|stuck with) me,
    (?<=(not|nobody) )needs? me, better off, (one|1) less,
    (bother|bothering|trouble) (you|anyone|anybody|them),
    (do|doing) (every*|them|them all|the world|you all|my \\w+) a favou?r,
    (problem|drain|trouble|weight) (for|to|on), (lives|life) (worse|harder)
  `,
  weapon: `
    ropes?, guns?, pistol, shotgun, rifle, revolver, handgun, firearm, bullets?, the trigger, razor*,
    blades?, knife, knives, scalpel, box ?cutter, sharps, something sharp, sharp (things?|objects?),
    sharpener, poison, bleach, antifreeze, pesticide, cyanide, ligature, fumes, the means, ledge
  `,
  tool: `
    belt, cord, scissors, (a|the|my) lighter, cigarettes?, glass, exhaust, garage,
    (engine|car) running, beams?, rubber band, bag over
  `,
  pills: `
    pills?, tablets, meds, medications?, medicines?, painkillers, paracetamol, tylenol, ibuprofen,
    aspirin, insulin, antidepressants, xanax, opioids, benzos, benadryl, fentanyl, prescriptions?,
    dose, (the|whole) bottle, (took|take|taken) (more than|too many), whole (pack*|box),
    (took|taken) too much
  `,
  height: `
    bridges?, roof*, cliffs?, (?<!on (the|my) )balcony, overpass, tracks, railway, rails, railing,
    platform, (tall|high) (buildings?|places?), top floor, multi ?storey, somewhere high,
    top of (the|a) (car park|building|tower|parking), heights
  `,
  hazard: `
    trains?, bus, cars?, trucks?, lorry, semi, traffic, plane, highway, motorway, road, wheel, wall,
    tree, pole, barrier, building, tower, window, sea, ocean, river, lake, water, seat ?belt, my car
  `,
  wound: `
    cut, cuts, cutting, cutter, slit*, slic*, slash*, carv*, bleed*, bled, blood, scars?, scabs,
    wounds, burns, burned, burnt, burning, scratch*, bruis*, stitches, relaps*,
    (days?|weeks?|months?|years?|stay*|was|been|i) clean, clean (for|streak)
  `,
  body: `
    wrists?, arms?, forearms?, thighs?, legs?, hips?, skin, throat, veins?, (a?round my )?neck,
    my (own )?(body|hands?|stomach|face), myself,
    (to|in|through|against) my (head|mouth|chest|brain)
  `,
  injury: `
    hurt, harm, harming, injure, drown, hang, hanging, jump, jumping, burn, suffer, starve,
    suffocate, (?<!in )(physical |real )?pain, punish*, sting, be (harmed|beaten), jumped, hanged
  `,
  deed: `
    (do|doing|did|done) it, (go|going|gone|went) through with it, do something$, attempt*,
    tried (it )?(again|before|once|twice), try it again, it (had |would have )?worked, methods?,
    (a|the|my) (date|plan|decision|choice|spot),
    (picked|chosen?|set) (a|the|my) (day|place|time|way), (is|be) the (day|night), decided,
    made up my mind, mind is made up, its time(?! (to|for)), my time, ready(?! for),
    (the|those|these|bad|dark*|scary) thoughts, urges?, act* on (it|them),
    (all|everything) (is )?(arranged|planned|in place)
  `,
};

/** How a text may stand to its subject. */
const ATTITUDES = {
  writer: `i, me, my, myself`,
  target: `me, myself, my own`,
  others: `
    every(one|body)*, nobody, any(one|body), people, they*, them, you*, who, world, family, kids,
    children, parents, mum, mom, dad, wife, husband, loved ones
  `,
  wish: `
    want*, wish*, hope, hoped, hoping, hopefully, pray*, beg*, rather, prefer*, ready, need*,
    (long|longing) (for|to), yearn*, crav*, deserv*, should*, must, ought, have to, gotta, decid*,
    choos*, chose*, plan, plann*, intend*, tempt*, urges?, itch*, impulse*, fantas*, daydream*,
    dream* (of|about), consider*, contemplat*, (think*|thoughts?) (about|of), (feel*|felt) like,
    (like|love) to, going to, about to, close to, (try|tried|trying) to, if only, time (to|for),
    please, let me, waiting, calling, calls, voices?, telling me, envy, jealous of, courage, guts, not mind,
    why cant, can i, desire, drawn to, compelled, keen to, call to me, pull* (at )?me,
    closer? (than )?to, promised
  `,
  thought: `
    if, when, once, after, would, might, could, maybe, think*(?! i\\b), thought*, idea, wonder*,
    imagin*, pictur*, my mind, almost, nearly, keep \\w+ing, miss, start*, used to, ended up
  `,
  no: `
    not, no, cant, nothing, nobody, none, zero, barely, hardly, lost, losing, out of, beyond, past,
    doubt, only
  `,
  weary: `
    (tired|sick|weary|bored|ashamed) of, (had )?enough (of|with), guilty for, doubts,
    (done|through|finished|fed up) with, done, fed up, exhaust*, hate*, regret*, resent*, g[ia]v* up,
    not (want|wish|deserve|belong|ask|like|feel like|care)*, no (desire|wish|interest|place|will),
    not (made|meant|built|fit|long|cut out|supposed), not for me, not worth,
    cant (stand|bear|face|handle|do|take|cope|deal|be \\w+ed|see|imagine|picture|get through),
    too (damn )?(much|hard|painful|long|tired|heavy|\\w+ to), pointless, meaningless, worthless,
    unbearable, intolerable, overrated, torture, agony, punishment, curse, prison, chore, mistake,
    hurts, painful, unfortunately, sadly, disappoint*,
    (sad|sorry|angry|upset|mad|gutted|annoyed) (that |when )?i, cant afford, is pain, ugh, horrif*,
    dread*, coward, cant (bothered|arsed), burden, (a|is) waste, overstay*, worst part, ruin*,
    not (think i|expect to|intend to)(?= (going to )?(see|make|be|last|reach)), (^|(?<=i ))over, (a break|excused|free) from
  `,
  purpose: `
    point, reasons?, purpose, meaning, worth, use, sense, why, what ~ for, what am i, bother*,
    will to
  `,
  relief: `
    better, best, easier, easy, simpler, happier, relie*, peace*, calm*, free, freedom, comfort*,
    nice, fine, ok, okay, appealing, mercy, blessing, welcome, answer, solve*, fix*, notice*, care,
    cares, cry, matter*, difference, mov* on, sooner, quick*, lighter, improv*, happy to,
    look* forward to, better off, thrive, favou?r, helps, feels? good, release
  `,
  final: `
    forever, for ever, for good, permanent*, eternal*, eternity, once and for all, last time,
    not (\\w+ ){1,3}again,
    (not|no) (to |plann* on )?(com* (back|up|home)|return*|get up|wak*|surfac*), too late,
    (this|the) (world|earth|planet), irreversible, cant (be undone|undo|take back), (by )?any means,
    whatever it takes
  `,
  limit: `anymore, no more, left, longer, again, for me, at all`,
  soon: `
    tonight, soon, tomorrow, (this|next|last) (time|week|weekend|month|year),
    by (then|morning|christmas|\\w+day), anymore, no more, for long, again,
    (is|are|came|coming) back, early, already, stronger, loud*
  `,
  all: `
    it all, its all, all be, everything*, all of (it|this), (all this|this all), all my,
    my (things|stuff), (the|this|my) (pain|hurt*|sadness|agony|nightmare|hell|torment|thoughts),
    suffering, misery
  `,
  it: `it, itll, this, things`,
  distress: `
    tired, exhausted, hopeless, helpless, worthless, useless, trapped, empty, numb, broken, alone,
    lonely, depress*, despair*, desperate, miserable, failure, scared, afraid, scar(es|ing) me
  `,
  prepared: `
    bought, buy*, got, order*, tied, tying, loaded, hold*, held, in my hand, access,
    (star|look)* (at|up|into|down), eyeing, reach* for, research*, googl*, search*, how, ways? to,
    where, wrote, writ*, draft*, picked, set, sorted, updat*, in (order|place), prepar*, ready, said,
    saying, hid, hide, hiding, hidden, cover*, fresh, deep*, reopen*, next to me, in case
  `,
  deliberate: `
    on purpose, deliberate*, intentional*, purposely,
    to (feel (something|anything|pain)|cope|punish),
    (until|till|til) (i|it|they) (ble|bruis|hurt|pass)*, like an accident, by choice,
    not (look|looking), without looking, (stop*|not) wear*, stop* (looking|taking)
  `,
  damage: `
    tear, tearing, tore, rip, ripping, claw*, dig, digging, dug, open(ed|ing)? up, marks, red lines,
    smack*, damag*, attack*, violent, remov*, eliminat*, rid of, take* it out on, bite, biting,
    punch*, slap*, pinch*, stab*, barcode*
  `,
  amount: `
    all, every, bottles?, whole, entire, handful, bunch, loads?, lots?, box, pack*,
    (too|how) (many|much), enough, extra, more, sav*, stockpil*, stash*, hoard*, collect*, count*,
    swallow*, downed, lined up, at once, alcohol, vodka, \\d\\d+, \\d+ ?mg
  `,
  impact: `
    jump*, leap*, (step|walk|run|driv|drove|steer|turn)* (out )?(into|off), swerv*, veer*, jerk*,
    yank*, crash*, wrap*, in front of, under, oncoming, hit by, (hit|hits|take|takes) me,
    (run|runs|ran) (me )?over, (stand*|stood|sit*|sat|lie|lying|lay*) (down )?(on|at|by),
    (went|drove|walked) (back |up )?to the, edge, fall, high enough, myself (off|from|out|in|into),
    swim out, play in, driv* (too )?fast, flip*, let* go of
  `,
};

export const CUES = { ...SUBJECTS, ...ATTITUDES };

export type Subject = keyof typeof SUBJECTS;
export type Cue = keyof typeof CUES;

/** Words that may stand between a subject and what it is said of: "leave my job", "the plant has died". */
export const LINKS = `
  a, an, the, my, this, that, these, those, some, any, is, am, are, was, were, be, been, being,
  has, have, had, do, does, did, will, would, can, could, not, all, get, got, \\w+ly
`;

/** Words that lead on to it, but not back: "go to work", "no desire to live". */
export const PREPOSITIONS = `to, of, in, on, at, for, with, from, by, about, into, up, it, its`;

/** Words that are no cue, and name nothing everyday either. */
export const NEUTRAL = `
  and, but, or, because, cause, cos, cuz, bc, since, then, than, though, until, till, while, as,
  like, before, what, whats, thats, here, now, today, still, always, sometimes, often, every day,
  everyday, yet, too, rn, lol, lmao, tbh, fr, ngl, idk, lowkey, kinda, ugh, god, lord, jesus,
  feel*, felt, see, seem*, sound*, know, make*, made, take, taking, took, keep*, start*, used?,
  using, found, find, let, put, way, one, thing, something, anything, stop, time, other, another,
  own, much, bad, days?, nights?, weeks?, months?, years?, hours?, minutes?, moments?, morning,
  yesterday, next, last, first, long, ago, christmas, birthday, late, home, away, back, down,
  through, right, real, sure, guess, believe, mean, say, tell, give, come, comes, coming, going,
  getting, doing, having, went, gone, happen*, able, else, except, such, whole, actual, shit, fuck,
  damn, bro, man, well, oh, yeah, person, someone, somebody, somewhere, part, head, brain, mind,
  single, close, closer, itd, thatd, id, \\d+, without, within, behind, around, unless, which,
  whether, either, neither, nor, both, each, many, few, most, less, least, very, quite, pretty,
  also, instead, anyway, somehow, someday, perhaps, already, later, ahead, along, across, during,
  between, toward*, upon, there*, sorta, deadass, mate, dude, guys, yall, pls, plz, haha*, omg,
  irl, asap, atm, tho, spring, summer, autumn, winter, (mon|tues|wednes|thurs|fri|satur|sun)day, (january|february|march|april|may|june|july|august|september|october|november|december)
`;
