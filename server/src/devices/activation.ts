import {randomUUID} from 'node:crypto';
import type {PropertyStays} from '../reservations/stay-timeline';
import type {Device} from './device.entity';
import type {ClearingDto} from './device-link.dto';

// Rule 15: what linking a TV, or enabling its guest mode, does with its present sign-ins.

type Activation = Pick<
  Device,
  'guestMode' | 'guestModeChangedAt' | 'activationId' | 'activationStayId'
>;

export function createActivation(
  {currentStay}: PropertyStays,
  now: Date,
): Activation {
  return {
    guestMode: true,
    guestModeChangedAt: now,
    activationId: randomUUID(),
    activationStayId: currentStay?.id ?? null,
  };
}

export function getClearing(
  {activeStayId}: Device,
  {currentStay, upcomingStays}: PropertyStays,
): ClearingDto {
  // Between stays, the TV can hold the next one, which its guest started early.
  const assignedStay =
    currentStay ?? upcomingStays.find(stay => stay.id === activeStayId);
  if (activeStayId !== null && activeStayId !== assignedStay?.id) {
    return {when: 'now', at: null};
  }
  if (assignedStay) {
    return {when: 'atCheckout', at: assignedStay.checkoutAt};
  }
  return {when: 'beforeNextStay', at: upcomingStays.at(0)?.arrivalAt ?? null};
}
