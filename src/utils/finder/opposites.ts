/** Where the lack of a pleasant feeling leads. The lack of a hard one says too little. */
const OPPOSITES: Record<string, string[]> = {
  cheerful: ['disappointed', 'drained'],
  playful: ['numb'],
  excited: ['drained', 'numb'],
  inspired: ['numb', 'drained'],
  proud: ['inadequate', 'ashamed'],
  hopeful: ['helpless', 'disappointed'],
  tender: ['numb', 'lonely'],
  passionate: ['numb'],
  accepted: ['rejected', 'lonely'],
  trusting: ['anxious', 'uncomfortable'],
  grateful: ['resentful'],
  compassionate: ['numb', 'scornful'],
  calm: ['anxious', 'overwhelmed'],
  relaxed: ['anxious', 'uncomfortable'],
  content: ['disappointed', 'frustrated'],
  relieved: ['anxious'],
  safe: ['anxious', 'panicked'],
  present: ['overwhelmed', 'numb'],
};

export function oppositesOf(leafIds: string[]): string[] {
  return leafIds.flatMap(id => OPPOSITES[id] ?? []);
}
