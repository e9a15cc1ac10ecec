import { readPhone } from './phone';

test.each([
  ['(312) 555-0147', 'US', '+13125550147', null, '(312) 555-0147'],
  ['312.555.0147 x12', 'US', '+13125550147', '12', '(312) 555-0147 ext. 12'],
  [' 1-312–555–0147 ', 'US', '+13125550147', null, '(312) 555-0147'],
  ['Cell: 312 555 0147', 'US', '+13125550147', null, '(312) 555-0147'],
  [
    '\u202a+1 312\u00a0555\u20110147\u202c',
    'US',
    '+13125550147',
    null,
    '(312) 555-0147',
  ],
  ['+44 (0)20 7946 0958', 'US', '+442079460958', null, '+44 20 7946 0958'],
  ['011 44 20 7946 0958', 'US', '+442079460958', null, '+44 20 7946 0958'],
  ['020 7946 0958', 'GB', '+442079460958', null, '020 7946 0958'],
])('%s, read in %s, is %s', (typed, country, e164, extension, display) => {
  expect(readPhone(typed, country)).toEqual({ e164, extension, display });
});

test.each([
  '',
  'ask at the desk',
  '555-0147',
  '020 7946 0958',
  '312-555-0147 / 312-555-0148',
])('"%s" is no number to dial from the US', typed => {
  expect(readPhone(typed, 'US')).toBeNull();
});
