import {parseAppUrl} from '../../src/navigation/AppLink';

it.each([
  ['afterstay://sign-in?token=a-B_3', {type: 'signIn', token: 'a-B_3'}],
  [
    'afterstay://sign-in/?source=mail&token=abc',
    {type: 'signIn', token: 'abc'},
  ],
  ['afterstay://link/K7QM4XTD', {type: 'link', id: 'K7QM4XTD'}],
  ['Afterstay://runs/42/?source=mail', {type: 'runs', id: '42'}],
])('parses %s', (url, expected) => {
  expect(parseAppUrl(url)).toEqual(expected);
});

it.each([
  'afterstay://',
  'afterstay://sign-in',
  'afterstay://settings/1',
  'afterstay://runs/../account',
  'https://example.com/runs/42',
])('ignores %s', url => {
  expect(parseAppUrl(url)).toBeNull();
});
