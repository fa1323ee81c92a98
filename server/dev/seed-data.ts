export const HOST_EMAIL = 'host@example.com';

export const DEMO_PROPERTY = {
  name: 'Harbour House',
  timeZone: 'Europe/Lisbon',
  defaultCheckInTime: '15:00',
  defaultCheckoutTime: '11:00',
};

export const DEMO_GUEST_SCREEN = {
  wifi: {ssid: 'Harbour House', password: 'seabreeze24'},
  hostNote:
    'Coffee and fresh bread are in the kitchen. The best sunset is from the end of the pier.',
};

/** Days are counted from today. */
export interface SeedUnit {
  name: string;
  stay?: {firstName: string; arrivalDay: number; departureDay: number};
}

export const RENTAL_UNITS: SeedUnit[] = [
  {
    name: 'Alfama Loft',
    stay: {firstName: 'Noor', arrivalDay: -2, departureDay: 2},
  },
  {
    name: 'Dune Cottage',
    stay: {firstName: 'Jonas', arrivalDay: -1, departureDay: 4},
  },
  {
    name: 'Olive Grove Villa',
    stay: {firstName: 'Camille', arrivalDay: 3, departureDay: 10},
  },
];

export const HOTEL_UNITS: SeedUnit[] = [
  {
    name: 'Room 101',
    stay: {firstName: 'Priya', arrivalDay: -1, departureDay: 3},
  },
  {
    name: 'Room 102',
    stay: {firstName: 'Tomás', arrivalDay: 1, departureDay: 5},
  },
  {name: 'Room 201'},
  {
    name: 'Garden Suite',
    stay: {firstName: 'Yuki', arrivalDay: -3, departureDay: 6},
  },
];
