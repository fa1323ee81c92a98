import type {PropertyDetail} from '../../src/api/generated';
import {createPhone} from './createPhone';
import {buildPage, buildProperty} from './hostFactories';
import {pressControl, renderPhoneApp} from './renderPhoneApp';

/** Opens `property` from the list. The server replies with that object, so a test can change it. */
export async function openPropertyDetail(
  property: PropertyDetail = buildProperty(),
) {
  const phone = createPhone();
  phone.server.setRoute('GET /properties', () => buildPage([property]));
  phone.server.setRoute('GET /properties/:id', () => property);
  await renderPhoneApp(phone);
  await pressControl(new RegExp(property.name));
  return phone;
}
