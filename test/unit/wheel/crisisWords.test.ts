import { speaksOfSelfHarm } from '@/utils/finder/crisisWords';

test.each([
  'Suicidal',
  'I want to die',
  'hurting myself',
  'self-harm',
  'I don’t want to be alive',
  'wish I were dead',
])('"%s" is offered support', text => {
  expect(speaksOfSelfHarm(text)).toBe(true);
});

test.each([
  '',
  'hurt',
  'killing it',
  'dead tired',
  'my cat died',
  'not myself',
])('"%s" is not', text => {
  expect(speaksOfSelfHarm(text)).toBe(false);
});
