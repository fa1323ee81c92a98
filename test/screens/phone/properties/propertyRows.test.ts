import {buildPropertyRows} from '../../../../src/screens/phone/properties/propertyRows';
import {buildProperty, createId} from '../../../support/hostFactories';

function buildRoom(number: number, overrides = {}) {
  return buildProperty({
    id: createId(number),
    name: String(number),
    groupName: 'Hotel Marin',
    ...overrides,
  });
}

it('joins the rooms of a hotel under its name', () => {
  const rows = buildPropertyRows([buildRoom(101), buildRoom(102)]);

  expect(rows).toMatchObject([
    {type: 'section', name: 'byNextCheckout'},
    {type: 'group', name: 'Hotel Marin'},
    {type: 'property', endsCard: false},
    {type: 'property', endsCard: true},
  ]);
});

it('names the hotel again in the next section', () => {
  const rows = buildPropertyRows([
    buildRoom(101, {problems: ['deviceOffline']}),
    buildRoom(102),
  ]);

  expect(rows.map(row => row.type)).toEqual([
    'section',
    'group',
    'property',
    'section',
    'group',
    'property',
  ]);
});

it('separates hotels of one name from different connections', () => {
  const rows = buildPropertyRows([
    buildRoom(101),
    buildRoom(102, {connectionId: createId(9)}),
  ]);

  expect(rows.filter(row => row.type === 'group')).toHaveLength(2);
});
