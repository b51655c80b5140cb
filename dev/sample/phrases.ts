import type { PrimaryId } from '@/types/emotion';

// All of this text is model-written. A `{slot}` is filled from words.ts.

const lines = (text: string): string[] => text.trim().split(/\s*\n\s*/);

export const FEELING_PHRASES: Record<PrimaryId, string[]> = {
  joy: lines(`
    Finished {task} at last.
    {person} made me laugh until it hurt.
    Good news about {task}!
    An hour of {pastime} and I can't stop smiling.
    Booked the trip to {town}.
    Got a round of applause, of all things.
    Woke up full of ideas for {task}.
    Danced round the kitchen while making {food}.
    Found the perfect {thing} near {place}.
    Finally getting the hang of {pastime}.
    {person} said "well done" and meant it.
    Sunshine all the way to {place}.
  `),
  love: lines(`
    Long call with {person}.
    {person} made {food} without being asked.
    Lucky to have {person} around.
    Sat with {person} at {place} and talked about everything.
    A postcard from {town}, in handwriting I'd know anywhere.
    Told {person} the whole story and wasn't judged.
    {person} remembered, and brought the {thing}.
    Wish I could take some of the weight off {person}.
    Everyone round one table again.
    {person} stayed late to help with {task}.
  `),
  peace: lines(`
    Slow walk to {place}.
    Slept well for once.
    Nothing planned, just {pastime} and {food}.
    It turns out {task} can wait.
    Watched the {creature} for ten minutes and thought of nothing.
    Phone off, window open.
    The results came back clear.
    A quiet corner at {place}, all to myself.
    Ten minutes of breathing before work.
    Mended the {thing}. Small job, done properly.
    The light was like that evening in {town}.
  `),
  sadness: lines(`
    Another long commute back to a dark flat.
    Miss {person} today.
    No energy, not even for {pastime}.
    {person} cancelled again.
    Ate {food} alone and didn't taste it.
    All that effort on {task}, and nobody noticed.
    Found the old {thing} in a drawer and had to sit down.
    We won't be going to {town} after all.
    Cried on the way back from {place}.
    Everything feels far away.
  `),
  anger: lines(`
    {person} talked over me in the meeting.
    Had to redo {task} from scratch.
    Stood for the whole commute while a suitcase had a seat.
    Forty minutes on hold about the {thing}.
    Why is it always me who sorts out {task}?
    {person} said "calm down", which did not help.
    Someone pushed in at {place}.
    Argued with {person} about money.
    {person} gets a week in {town} and I get {task}.
    The neighbours' drilling started at seven.
  `),
  fear: lines(`
    Can't stop thinking about {task}.
    Awake since four, listing what could go wrong.
    Still no reply from {person}.
    Too much to do, and the deadline is Friday.
    Heart racing at {place}, no idea why.
    What if I've got {task} completely wrong?
    Waiting for the doctor to ring.
    Went blank in front of {person}.
    I can’t see how we afford {town} this year.
    Everyone else at {pastime} seems to know what they're doing.
  `),
  disgust: lines(`
    Snapped at {person} and keep replaying it.
    Read the news. Shouldn't have.
    Put off {task} again and lied about it.
    The state of {place} this morning.
    Didn't like the way {person} spoke to the waiter.
    Found last month's {food} at the back of the fridge.
    Three hours of scrolling.
    Laughed along when I should have said something.
    Never gave back the {thing}.
  `),
};

export const EVERYDAY_PHRASES = lines(`
  Spent the morning on {task}.
  Had {food} for lunch.
  I owe {person} a message.
  Stopped at {place} on the way home.
  It was {weather} most of the day.
  Tomorrow: {task}, then {pastime}.
  Too much coffee.
  Need an early night.
  {person} is back from {town} next week.
  Must ask {person} about the {thing}.
  The {creature} was outside {place} again.
  Been reading about {subject}.
  Battery at 5%, and so am I.
`);

export const FOREIGN_PHRASES: Record<PrimaryId, string[]> = {
  joy: lines(`
    ¡Qué día tan bonito! Mañana, más.
    試験に合格した！
    Ещё один отличный день.
    오늘 정말 행복했다.
    يوم جميل مع الأصدقاء
  `),
  love: lines(`
    Un café avec Zoé, comme autrefois.
    आज दिल भर आया।
    ארוחת ערב עם המשפחה
    和妈妈聊了很久。
    Σ’ ευχαριστώ για όλα.
  `),
  peace: lines(`
    Die Straße war ganz still.
    กินข้าวริมน้ำ สบายใจ
    Cichy poranek, Łódź jeszcze śpi.
    صَبَاحٌ هَادِئ
    Một buổi chiều yên tĩnh.
  `),
  sadness: lines(`
    Que saudade da minha avó.
    今日は仕事が大変だった。
    한국이 그립다.
    دلم برای خانه تنگ شده
    Så trøtt i dag.
  `),
  anger: lines(`
    Работа опять до ночи.
    İş yerinde yine aynı tartışma.
    Schon wieder Verspätung, ärgerlich.
    又堵车了，气死我了。
    שוב פקקים בדרך
  `),
  fear: lines(`
    明日の面接が不安。
    قلق من امتحان الغد
    Nie mogę zasnąć.
    Έχω άγχος για αύριο.
    कल की चिंता हो रही है।
  `),
  disgust: lines(`
    J’ai honte de ce que j’ai dit.
    Стыдно за вчерашнее.
    Qué vergüenza.
    あんなこと言わなければよかった。
    לא נעים לי בכלל
  `),
};

export const EMOJI: Record<PrimaryId, string[]> = {
  joy: ['😀', '🎉', '☀️', '🙌🏽'],
  love: ['❤️', '🥰', '👨‍👩‍👧', '🫶'],
  peace: ['😌', '🌿', '☕', '🧘‍♀️'],
  sadness: ['😭', '😔', '🌧️', '💔'],
  anger: ['😤', '🙄', '😡', '🔥'],
  fear: ['😬', '😰', '🫠', '😱'],
  disgust: ['😖', '🤢', '🤦', '😒'],
};
