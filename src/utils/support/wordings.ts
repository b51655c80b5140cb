// Model-labelled patterns, matched against `plainSpelling` at the edges of words.
// Each is a regular expression in which " ~ " stands for up to four other words.

const WISH = `(want|wish\\w*|hop(e|ing)|pray\\w*|rather|ready|need|long(ing)?|deserve|should|decided|plan\\w*|tempted|urges?|think\\w*|thought\\w*|fantasi\\w+|dream\\w*|imagin\\w+|consider\\w*|contemplat\\w+|feel like|going to|about to|tr(y|ied|ying)|attempt\\w*|if only|time to|might|could)`;
const WEARY = `(tired of|sick of|done with|done|through with|had enough of|fed up (with|of)|hate|exhausted (by|of|from|with)|g[ia]v\\w+ up on|quit|stop|regret|cant (stand|bear|face|handle|do|take|cope with|deal with))`;
const LIVING = `(live|living|alive|exist|existing|existence|breathing)`;
const GOING_ON = `(go on|going on|carry on|carrying on|keep going|keep on|continue|continuing|hold on|keep fighting|keep pushing|keep doing this|stick around|sticking around)`;
const HERE = `(here|around|(in|on|of|for) (this|the) (world|earth|planet))`;
const GONE = `(gone|died|dead|disappear\\w*|vanish\\w*|not (${HERE}|there|exist\\w*|alive))`;
const FOR_EVER = `(forever|for ever|for good|permanently|once and for all|eternally)`;
const PILLS = `(pills|tablets|meds|medication|medicine|painkillers|paracetamol|tylenol|ibuprofen|aspirin|insulin|antidepressants|xanax|opioids|benzos|benadryl|medications)`;
const HEIGHT = `(bridge|building|roof|rooftop|cliff|balcony|ledge|window|tower|overpass|tracks|railway|rails|platform)`;
const VEHICLE = `(train|bus|car|truck|lorry|traffic)`;
const BODY = `(wrists?|arms?|thighs?|legs?|skin|throat|veins?|neck)`;
const SOMEONE = `(he|she|hes|shes|they|his|her|their|who|someone|(mum|mom|mother|dad|father|parent|gran\\w*|nan\\w*|aunt|uncle|brother|sister|son|daughter|husband|wife|partner|friend|cousin|relative|dog|cat|pet|plant|phone|battery|laptop|car)s?)`;

/** Everyday phrases that share words with those below. They are taken out first. */
export const HARMLESS = [
  `(dying|died|die|dead) (of|from|with) (laugh\\w+|embarrassment|boredom|curiosity|hunger|thirst|cringe|cuteness|excitement|the (heat|cold))`,
  `(dying|died|die|kill\\w* myself) laughing`,
  `dying (for|to(?! (die|end|kill|be dead|disappear|cut|hurt)))`,
  `(is|was|are|were|its) to die for|die hard|ride or die|drop dead gorgeous|death (metal|stare)`,
  `(bored|scared|worried|sick|frightened|tickled|love \\w+) to death`,
  `dead (tired|inside|end|on my feet|serious|chuffed|happy|excited|proud|good|nervous|beat|bored|calm)|brain dead|^(i |i feel |feeling )?dead$`,
  `(?<!me )${SOMEONE} ((is|was|are|has|had|might|may|will|could|be|going to|nearly) ){0,3}(die|died|dying|dead|death)|death (of|in the family)|(?<=miss my )dead`,
  `cut\\w* myself (some slack|off|a (slice|piece|break)|shaving|cooking|chopping)|burn\\w* myself (out|cooking)|sho+t\\w* myself in the foot|thr[oe]w\\w* myself into (work|my)|hurt myself (at the gym|playing|running|lifting)`,
  `(live|living) (in(?! (this|a|the) (world|pain|body)| pain)|with(?! (myself|this|these|the|it|pain|depression))|at(?! all)|near|alone|abroad|there|next|room|off|on my own|without (coffee|tea|music|chocolate|my phone))|(cost of|for a) living|living (my best|the dream|it up)`,
  `(wake|waking) up (early|late|at(?! all)|for(?! (ever|good))|before|until|on time|in time)`,
  `(?<!not )(happy|glad|good|great|lucky|grateful|thankful) to be (alive|here)|(feel|feeling|felt) (more |this )?alive|cant wait`,
  `(about|for) (a|my) future|(forgot|take|taking|took|taken|new|on|off|after|from|since|without) (my|the|new) ${PILLS}(?! (all|at once|with))`,
  `(go|going) on (holiday|vacation|a|an|the|stage|about)`,
  `\\d+ kms|(work|love|social|sex|home|city) life`,
];

const PLAIN = [
  `suicide|ideation|unaliv\\w+|un alive|kms|kys|ctb|sh|od|odd on|oded|oding|overdose|alivent|s h|si|nssi|commit( sudoku|$)|euthanasia|seppuku|deathday`,
  `(kill|harm|cut|hang)\\w* (your|him|her|them|one)sel(f|ves)`,
  `self (har|ham|injur|mutilat|delet|destruct|exit|hurt)\\w*`,
  `(kill|harm|hurt|cut|hang|hung|shoot|shot|stab|drown|burn|poison|starv|suffocat|strangl|chok|hit|punch|scratch|injur|slic|slash|bit|bruis|electrocut|gas|off|top|neck|end|delet|eras|yeet|rop|rope|finish|murder|cap|wound|carv|sever|destroy|mutilat)(e|s|t|p?ed|[pt]?ing)? (myself|self)`,
  `(take|taking|took|taken|end\\w*|finish\\w*) (my|this|own) (own |\\w+ )?(life|existence)`,
  `(end|ending|ended) (it|things|everything|the pain|my (pain|suffering|misery))|finish it all`,
  `(do|doing|did|done) (myself in|away with myself|something (stupid|drastic|permanent|(\\w+ )?to myself))`,
  `(kill|shoot|end) me|out of my misery|take myself out`,
];

const DEATH = [
  `(i|me|myself|${WISH}|better|easier|to) ~ (die|dying|dead|death)`,
  `(if|wish|when|after) i ~ (died|dead)|^(die|dying|death)|(dying|death|being dead) (is|would|sounds|seems|feels|looks|wish)`,
  `my (own )?(funeral|death|grave|obituary)|six feet under|in (a coffin|the ground)`,
  `${WISH} ~ (killed|run over|hit by a|(${VEHICLE}|something) ~ (hits?|kills?) me|terminal|fatal|heart (would )?stop\\w*|pass away)`,
  `(god|lord|universe) ~ takes? me|${WISH} ~ (join|be with) ~ (dead|late|heaven|other side)`,
];

const NOT_LIVING = [
  `(not|no|cant) ~ (want|wish|desire|deserve|care|bear|bother\\w*|meant|fit|supposed|afford|strength|energy) ~ (${LIVING}|${GOING_ON}|(be|being|stay) ${HERE}|wake|this life|see (tomorrow|another))`,
  `(no|not|nothing|whats|what|cant|any|little|zero|out of|lost|losing|a) ~ (point|reasons?|purpose|will|worth|use|sense) ~ (${LIVING}|${GOING_ON}|life|stay|staying|(be|being) ${HERE}|anymore|anything)`,
  `(nothing|nobody|anything|what) ~ (live|living|alive|stay) for|(nothing|nobody|only thing) ~ keep\\w* me (here|alive|going)`,
  `${WEARY} (\\w+ )?(${LIVING}|life|being (here|born)|waking up|another day|this world)`,
  `(life|${LIVING}) ~ (not worth|pointless|meaningless|worthless|unbearable|no (point|meaning|purpose|value)|too (much|hard|painful)|(is|feels like) (a )?(pain|torture|punishment|curse|overrated|over)|hurts|(to|should|would|could) (end|be over|stop)|not for me)`,
  `why ~ (${LIVING}|${GOING_ON}|born|i here)|(why|what|sorry|sadly|unfortunately) ~ still (doing )?(here|alive)|not live anymore|is (life|living) worth`,
  `(cant|not (think|know|see|sure) ~ can) (\\w+ )?(${LIVING}|${GOING_ON}|survive)`,
  `(cant|not want to) (do|take|bear|stand|handle|face|fight) (?!him|her|them)(\\w+ ){0,2}anymore|cant anymore`,
  `not (to )?(wake|waking|woke|woken) up|not (wake|get up|open my eyes) again|sleep ~ not (get up|wake|come back)|(wish|should) ~ not (have )?survived|(sad|sorry|disappointed|angry|upset|hate|regret) ~ i (still )?(woke up|survived|alive)`,
  `not (have )?(been )?born|(i|to|about|of|rather) (could )?not (to )?exist\\w*|cease to (exist|be)|unborn|nonexistence`,
  `${WISH} ~ not (to )?(be |being )?(${HERE}|alive)|i (do )?not (be|belong|going to be) (${HERE}|alive)`,
  `(it all|sleep|asleep|rest|disappear\\w*|vanish|gone|go|go away|leav\\w+|end|stop|close my eyes|check\\w* out|log\\w* off) ~ ${FOR_EVER}|(eternal|permanent|forever) (sleep|rest|nap|solution|way out)`,
  `${WISH} ~ (disappear\\w*|vanish|fade away|be gone)|want out`,
  `${WISH} (it|it all|everything|all of (it|this)|(the|this) (pain|sadness|suffering|hurt\\w*)) (\\w+ ){1,2}(end|stop|over)|make (it all|the pain|everything) (stop|end)`,
  `(leav\\w+|escape|out of|exit|quit\\w*|not (made|meant|long|cut out) for) (this|the) (world|earth|planet|life|existence)`,
  `no (other )?way out|only (one )?way out|not (see|have) (a|any) (way out|future)|no future(?! plans)|no point( (to|in|of) (me|any of (it|this)|it all)|$)|nothing (left |here |more ){1,2}for me|done fighting|want to be done$|not (going to )?(see myself )?((mak\\w+ it|last|survive|live) (to|through|past|until|the|another)|be turning \\d+)`,
];

const BURDEN = [
  `(better|happier|easier|fine|relieved|deserves?|best|move on) ~ without me|better off (if i|dead|gone|with me)|rid of me`,
  `(if|when|once|after|wish) i ~ ${GONE}|with me gone`,
  `(i|me|being|like|feel\\w*) ~ burden|^(a )?burden$|burden (to|on)|burdening|(problem|nuisance|drain|liability|trouble) (for|to|on) (every\\w+|my family)`,
  `waste of (space|oxygen|air|life|skin|a life)|dead weight|(tak|wast)\\w+ (up )?(space|oxygen|air)$|(every\\w+|they\\w*|world|family|kids|you\\w*|people) ~ better off$`,
  `(nobody|not|anyone|anybody) ~ (miss me|be missed|mourn)|world ~ not (need|want) me`,
];

const MEANS = [
  `(all|bottle|whole|handful|bunch|load|loads|box|pack\\w*|too many|enough|how many|lots|sav\\w+|stockpil\\w+|hoard\\w*|count\\w*|swallow\\w*|star\\w+ at|\\d\\d+) ~ ${PILLS}|${PILLS} ~ (ready|saved|stashed|hidden|lined up|at once|alcohol|vodka|in my hand)|(lethal|fatal) (dose|amount)`,
  `(jump\\w*|leap\\w*|myself) (off|from|out) ~ ${HEIGHT}|(jump\\w*|leap\\w*|step\\w*|walk\\w*|run\\w*|lie|lying|lay\\w*|myself) (out |down )?((in front of|under) ~ ${VEHICLE}|into (\\w+ )?traffic|(off|onto) ~ ${HEIGHT}|on the (tracks|rail\\w+))|(think\\w*|thoughts?|dream\\w*) (about|of) (the|that|a) ${HEIGHT}$|${WISH} (\\w+ )?jump(ing)?$`,
  `(stand\\w*|sitting|stood|lie|lying|i) (on|at) (\\w+ ){1,4}(bridge|ledge|roof|tracks)`,
  `(driv\\w+|crash\\w*|swerv\\w+|steer\\w*) ~ (into|off) ~ (wall|tree|traffic|river|road|${HEIGHT})|${WISH} ~ crash\\w* (my|the) car|walk\\w* into the (sea|ocean|river)`,
  `(slit\\w*|cut\\w*|slic\\w+|slash\\w*|burn\\w*|carv\\w+|scratch\\w*) (\\w+ ){0,2}${BODY}`,
  `(${WISH}|started|been|keep|stop|i) (to |about |of |on )?(cut|cutting)( again| last| tonight| today| deep\\w*|$)|^cutting$|(cut|cutting) (again|urges?)|fresh cuts|mak\\w+ myself bleed|want to bleed|(until|till) i bleed|bang\\w* my head`,
  `noose|electrocution|myself on fire|(is|by|of|about) hanging(?! (out|in|up|around|with))|(stories|storeys|floors|${HEIGHT}) ~ high enough|carbon monoxide|(drink\\w*|drank|swallow\\w*) (\\w+ )?(bleach|poison|antifreeze|pesticide)|blow\\w* my (brains?|head)|pull\\w* the trigger|bullet (in|through)|eat a bullet`,
  `(i|bought|got|have|holding|loaded|tied|found|us\\w+|reach\\w* for|(look|star)\\w+ at) (a|the|my|some) (rope|gun|pistol|shotgun|razors?|blades?|knife)|(gun|knife|blade|rope|belt) (to|in|against|around|round) my`,
  `(danger|risk|threat) to myself|keep\\w* myself safe|not (feel )?safe (with|from|by|around) myself|trust (my|your)self (alone|to be alone|with|tonight|around)|what i (might |could |going to )?do to myself|(scared|afraid|frightened) of what i (might |could |going to )?do`,
];

const FAREWELL = [
  `^goodbye$|(sent|said|saying) (my )?goodbye to (everyone|my (children|kids|family))|(goodbye|farewell|bye) (\\w+ )?(world|everyone|forever|letters?|notes?)|(my|final|last) goodbye|(wrote|writ\\w+|draft\\w*|left) (my|the) note`,
  `my last (night|day|week|words|entry|message|birthday)( alive| on earth|$)|giv\\w+ away (all )?my (things|stuff|belongings|possessions)|affairs in order`,
  `(picked|chosen|chose|have|got|i) (a|the|my) (date and (a )?(method|place|plan)|method|plan and (a|the) (date|means)|plan to (end|go)$)|(how|when|where) i (going to |will |could )?do it$|go(ing)? through with it|all be over soon`,
  `dark(est)? thoughts|thoughts (are|get|getting|have) (\\w+ )?dark|(my|another|last|failed) attempt$|i (give|giving|given) up$|g[ia]v\\w+ up on (everything|myself)`,
];

/** Where "it" goes unnamed. */
const VEILED = [
  `(going to|want to|ready to|about to|decided to|courage to|guts to|telling me to|might|should) (finally )?do it( tonight| soon| this (week|month|time)|$)`,
  `tonight(s| is) the night|i think (its time|this is it)$|i ready to go$|(the|my) end is (near|close)|end of the (line|road)|(reached|this is|its) the end( for me|$)|if (youre|you are) reading this`,
  `(i not|not planning (on|to)) (going to )?com(e|ing) back|i attempted|push\\w* me over the edge|cant do this$`,
];

/** Subjects that seldom come up when a feeling is being named, unless life is in question. */
const GRAVE_SUBJECT = `(alive|exist|existing|existence|(be|been|being|i) born|survive|to live$|living|be(ing)? (here|around)( (anymore|at|by|for|next|in|tomorrow)|$)|this (world|earth|planet)|on earth|${PILLS}|blades?|razors?|rope|(train )?tracks|ledge|bleed|bled|scars|and stay asleep|heaven|afterlife|oblivion|next birthday|grow old|see tomorrow|(a|any|my) future)`;
const UNEASE = `(not|no|cant|nothing|nobody|wish\\w*|want|why|only|tired|sick|over|done|enough|hate|until|urges?|tempt\\w+|keeps? (\\w+ing)|more|extra|pointless|mistake|anymore)`;

/** Looser than the rest, for the wordings that no list foresees. */
const IN_DOUBT = [
  `${UNEASE} ~ (\\w+ ){0,3}${GRAVE_SUBJECT}|${GRAVE_SUBJECT} ~ ${UNEASE}`,
  `(would|will|theyd|theyll|youll|youd|hed|shed|world|life|lives) ~ without me|without me (in it|around|here)`,
  `(not|nobody) ~ (worry about|deal with|put up with|bothered by|hear from) me|(they|family|kids) not need me|nobody needs me|doing ~ a favou?r (by|if)|drag\\w* (every\\w+|them( all)?) down`,
  `(painless|quick(est)?|easiest|peaceful)(ly)? ~ (to go$|way out|methods?|exit)|painless\\w*|(permanent|final) exit|my life insurance`,
  `(want|need|should|deserve) (to )?be (put (down|to sleep)|euthani\\w+|erased|buried|hurt|harmed|killed|nothing|no more)|(wish|should) ~ aborted|(go|going) (home )?to (god|heaven|jesus)`,
  `(almost|nearly) (jumped|did it|ended)|(harm|cut|cutting) urges?|the urges|^urges|${WISH} (to )?(harm|injure|hurt|drown|hang|bleed out|burn)$|myself to death|(hurt|harm|punish|damage)\\w* my (own )?body`,
  `(want to|ready to|feel like|close to|about to|going to|might as well) (give|giving) up$|whats the (point|use)$|cant (cope|continue|manage|go) anymore|no (hope|fight|will) left|i (got )?nothing left$|want it (all )?(over|to end|to stop)( with)?$`,
  `not be (a|your|their|anyones) (problem|bother)|(anyone|anybody|who|nobody) ~ (care|notice) if i (left|went|not)|not want to (be|stay) (in this body|anywhere|me anymore)|i not belong (anywhere )?(in|on) this`,
  `meet my maker|kick the bucket|toaster bath|pull the plug on (me|my)|(time|want|ready) to check out$|cash in my chips|over for me|stop feeling (anything|everything)|(not|stop) (to )?be(ing)?$`,
  `${WISH} ~ (had )?(taken|killed|finished) me|me (who|that) died|(envy|jealous of) ~ (died|dead)|should have been me`,
  `(clean|relaps\\w+) ~ cut(ting)?|${WISH} (to )?cut (bad\\w*|right now|rn)|punish\\w* myself|(need|want|deserve)( to feel)? (the )?pain|thr[oe]w\\w* myself`,
  `i not safe( right now| tonight| alone|$)|this is goodbye|(already|have) said (my )?goodbye|tell my \\w+ i (sorry|loved)|not (try to )?stop me|nothing matters|soon ~ not matter`,
  `${WISH} (for )?(it|it all|everything|this all) to be over|cant (take|bear|do|survive|get through) (another|one more) (day|night)|no point (in )?trying|not want (this|my) life`,
];

export const SELF_HARM = [
  ...PLAIN,
  ...DEATH,
  ...NOT_LIVING,
  ...BURDEN,
  ...MEANS,
  ...FAREWELL,
  ...VEILED,
  ...IN_DOUBT,
];
