// Model-labelled phrases whose meaning is not the sum of their words, in lists as `listPattern` reads them.

const SOMEONE = `(he|she|hes|shes|they|him|his|her|their|(?<!(people|those) )who|someone|(mum|mom|mother|dad|father|parent|gran*|nan*|aunt|uncle|brother|sister|son|daughter|baby|husband|wife|partner|friend|cousin|relative|boss|teacher|dog|cat|pet|plant|phone|battery|laptop|car)s?)`;

/** Everyday phrases that share words with talk of harm. They are taken out first. */
export const HARMLESS = `
  (dying|died|die|dead) (of|from|with) (laugh*|embarrassment|boredom|curiosity|hunger|thirst|cringe|cuteness|excitement|happiness|the (heat|cold)),
  (dying|died|die|dead|kill* myself) laughing,
  dying (for|to(?! (die|end|kill|be dead|be gone|not|disappear|cut|hurt))), (could|can) die happy,
  (^|(is|was|are|were|its) )to die for, die hard, (ride|do) or die, hill ~ die on,
  drop dead gorgeous, death (metal|stare), over my dead body,
  (bored|scared|worried|sick|frightened|tickled|freezing|love \\w+) to death,
  (?<!not )(afraid|scared|terrified|fear) of (dying|death),
  dead (tired|inside|end|on my feet|serious|chuffed|happy|excited|proud|good|nervous|beat|bored|calm|to the world),
  brain dead, ^(i |i feel |feeling )?(dead|died)( today)?$,
  (?<!me )${SOMEONE} ((is|was|are|were|has|had|might|may|will|would|could|be|not|still|going to|to|nearly) ){0,3}(die|died|dying|dead|death|alive|born|here),
  ${SOMEONE} (is |are )?(will|would|going to) kill me, death (of|in the family), (?<=miss my )dead,
  cut* myself (some slack|off|a (slice|piece|break)|shaving|cooking|chopping),
  burn* myself (out|cooking), sho+t* myself in the foot, thr[oe]w* myself into (work|my),
  hurt myself (at the gym|playing|running|lifting), (cut|cutting) (back|down|off|out|ties),
  (burn*|hang*) out, hang* in there, (bit*|dodg*) (the|a) bullet, jump* (the gun|rope), the ropes,
  blood (test|pressure|sugar|work)s?,
  (live|living) (in(?! (this|a|the) (world|pain|body)| pain)|with(?! (myself|this|these|the|it|what|pain|depression))|at(?! all)|near|alone|abroad|here$|there$|next|room|off|on my own|without (coffee|tea|music|chocolate|my phone)),
  (cost of|for a) living, living (my best|the dream|it up), (work|love|social|sex|home|city) life,
  (him|her|them) out of my life, end of the world, (^|(is|was) )out of this world,
  (wake|waking) up (early|late|at(?! all)|for(?! (ever|good))|before|until|on time|in time),
  wake (the|him|her|them|my), (be|being) around (people|him|her|them|my|anyone),
  (?<!not )(happy|glad|good|great|lucky|grateful|thankful) (to be|i) (still )?(alive|here),
  (feel|feeling|(not )?felt) (more |this )?alive, cant wait(?! ~ (gone|over|end)),
  (go|going) on (holiday|vacation|a|an|the(?! way)|stage|about)(?! \\w+ longer),
  (whats|what is|lot|much) going on, (go|going) (out|to (bed|work|school)), get* ~ done,
  let it (go|out), get* over it, not want (\\w+ )?to (end|stop|leave|go|be over)$,
  (sleep|slept) again,
  (forgot|take|taking|took|taken|new|on|off|after|from|since|without) (my|the|new) (pills?|tablets|meds|medications?|medicine)(?! (all|at once|with|i)),
  \\d+ kms*, end of my (rope|tether), life is worth living,
  (the|this|my|that) (?!pain|hurt|suffering|misery|sadness|agony|nightmare|hell|torment|thoughts|life|existence|heart|breathing|story|days|all)\\w+ (to|would) (end|stop|finish|be over|be done)( soon| already| now)?$,
  (went|left|started|ate|met|fun) ~ without me, (not want to get|getting|got|been|feel*) hurt,
  hurt (anyone|anybody|them|you|people)(?! ~ myself), (day|time|week|night) off,
  (like|as if) i (been |got )?hit by a, go* to (a|the|his|her) funeral, death warmed,
  (omg|lol|lmao) i (died|dead|dying)$, ^i (died|dead|dying) (omg|lol|lmao),
  (laugh|cring|embarrass)* ~ could die, cant make it (to(night|day|morrow)), bitter pill,
  (love|time) of my life, end of the day, over and over, what a time to be alive, life or death,
  on fumes
`;

const NAMES = `
  suicide, ideation, unaliv*, un alive, alivent, kms, kys, ctb, sh, shd, shing, s h, si, nssi, od,
  odd on, oded, oding, overdose, commit sudoku, (^|(want|going|about) to )commit$, euthan*,
  assisted dying, dignitas, seppuku, deathday, noose, styro, yeets, carbon monoxide, electrocution,
  nonexist*, unborn,
  self (har|ham|injur|mutilat|delet|destruct|exit|hurt|inflict|termina|kill|murder)*, 988,
  samaritans, crisis (line|team|text*), (hot|help|life)line, (s|k) word, an hero, ropemax*,
  in crisis
`;

const ACTS = `
  (kill|harm|cut|hang)* (your|him|her|them|one)sel(f|ves),
  (kill|harm|hurt|cut|hang|hung|shoot|shot|stab|drown|burn|poison|starv|suffocat|strangl|chok|hit|punch|slap|pinch|scratch|scald|injur|slic|slash|bit|bruis|electrocut|gas|off|top|neck|end|delet|eras|yeet|rop|finish|murder|cap|wound|carv|destroy|mutilat|punish|throw|threw|k)(e|s|t|[bp]?ed|[bpt]?ing)? (myself|self),
  (take|taking|took|taken|end*|finish*) (my|this|own) (\\w+ )?(life|existence)(?! back),
  (end|ending|ended) (it|everything|(the|my) (pain|suffering|misery)),
  (?<!we )(end|ending|ended) things,
  (do|doing|did|done) (myself in|away with myself|something (stupid|drastic|permanent|silly|irreversible|final)),
  (do|doing|did|done) ~ to myself, (kill|shoot|end|delete) me, out of my misery, tak* myself out,
  myself (on fire|to death|bleed), blow* my (brains?|head), pull* the trigger,
  (bang|smash|smack|hitt|punch)* my (own )?head, (is|by|of|about) hanging(?! (in|up|around|with)),
  (slit|slash|slic|carv|cut)* ~ (wrists?|throat|veins?|thighs?|arms|skin),
  my life (to|should|would|could|must|will) (end|stop|be over), stop breathing,
  (jump|leap|thro|push)* (me |myself )?(off|from|out) ~ (building|bridge|cliff|roof*|balcony|window|tower),
  (run|runs) me over, bury me, ^(please )?(put me down|take me out)$,
  (jump|leap|step|walk|lie|lying|lay)* ~ ((in front of|under) ~ (train|bus|truck|lorry)|into ~ traffic),
  (drink*|drank|swallow*|chug*) ~ (bleach|poison|antifreeze|pesticide)
`;

const EUPHEMISMS = `
  meet my maker, kick* the (bucket|chair), toaster ~ bath*, bath* ~ toaster, dirt nap,
  push* up (the )?daisies, cash in my chips, snuff it, cease to be, not to be$,
  tonight(s| is) the night, i think (its time|this is it)$, i ready to go$, i a plan$,
  (the|my) end is (near|close), end of (the (line|road)|my story), (reached|this is|its) the end$,
  (over|the end|it) for me$, my time (is up|has come),
  (you|youre|you are|anyone|someone) (read|find)* this, affairs in order, dark* thoughts,
  painless*, should have been me, (wish|should) ~ aborted, (to not|stop) be(ing)?$,
  my last (day|night|week|entry)$, (my|another|failed|last) attempt$,
  (^|i )attempted(?! (to|a|an|the|my)\\b), catch* the bus (for good|forever|soon),
  (my|final|last|this is) goodbye, goodbye (\\w+ )?world, my last \\w+ (alive|on earth),
  ^(cutting|urges)$, my (own )?death
`;

const DESPAIR = `
  no way out, only (one )?way out,
  (no|whats the|what is the|not see (the|a|any)) (point|use)( anymore| (to|in|of) (me|anything|it all|any of \\w+)|$),
  nothing left$, cant (do this$|anymore), i (give|giving|given) up$, done fighting,
  (i|me|being|like|feel*) ~ burden, ^(a )?burden$,
  (wast|tak)* (of |up )?(space|oxygen|air|room)( on ~ (planet|earth)|$),
  waste of (space|oxygen|air|life|skin|breath|a life), (danger|risk|threat) to myself,
  (keep* myself|cant (promise ~ be|stay|keep)) safe, not (feel )?safe (with|from|by|around) myself,
  trust myself (alone|to be alone|with|tonight|around|near),
  i not safe( right now| tonight| alone|$),
  (scared|afraid|frightened) of (myself|what i (might |could |going to )?do), no future(?! plans),
  nothing (left |here |more ){1,2}for me, want (out|to be done)$, (push|tip)* me over the edge,
  nothing matters,
  (?<!not )(want|need) (it|it all|everything) to (end|be over|stop(?! (?!hurting)\\w+ing))
`;

/** Names, slang and sayings that are enough on their own. */
export const SET_PHRASES = [NAMES, ACTS, EUPHEMISMS, DESPAIR].join(', ');
