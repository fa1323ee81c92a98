import type {PropertyDetail} from '../../../api/generated';
import type {PropertyTime} from '../../../hooks/phone/usePropertyTime';

export interface PropertySectionProps {
  property: PropertyDetail;
  time: PropertyTime;
}
