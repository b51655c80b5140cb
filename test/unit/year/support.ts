import fc from 'fast-check';

export const ZONES = [
  'UTC',
  'America/Los_Angeles',
  'America/Nuuk',
  'America/Santiago',
  'Asia/Kathmandu',
  'Pacific/Auckland',
  'Pacific/Honolulu',
  'Pacific/Apia',
  'Pacific/Kiritimati',
];

export const anyDate = fc
  .date({
    min: new Date('1900-01-01'),
    max: new Date('2199-12-31'),
    noInvalidDate: true,
  })
  .map(date => date.toISOString().slice(0, 10));
