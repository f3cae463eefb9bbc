import type { Fault, MyDataError } from '../../../providers/mydata/faults';

const ABOUT_THE_WHOLE_PROVIDER: readonly Fault[] = [
  'consent_ended',
  'other_person',
  'busy',
  'maintenance',
  'outside_window',
];
const MAX_OUTAGES = 3;

/** Collects the failures of one provider's calls, and says when more calls would only burden it. */
export class Brake {
  readonly errors: MyDataError[] = [];

  note(error: MyDataError): void {
    this.errors.push(error);
  }

  get isOn(): boolean {
    return (
      this.errors.some(({ fault }) => ABOUT_THE_WHOLE_PROVIDER.includes(fault)) ||
      this.errors.filter(({ fault }) => fault === 'unavailable').length >= MAX_OUTAGES
    );
  }
}
