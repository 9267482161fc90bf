import { completeLogDraft } from './logDraft';

const date = '2027-03-01';

describe('completeLogDraft', () => {
  it('refuses an empty draft', () => {
    expect(completeLogDraft({ date }, false)).toBeNull();
  });

  it('takes symptoms alone as a day without flow', () => {
    expect(
      completeLogDraft({ date, symptoms: ['headache'] }, false)?.flow,
    ).toBe('none');
  });

  it('requires a flow on a period day', () => {
    expect(completeLogDraft({ date, symptoms: ['cramps'] }, true)).toBeNull();
  });

  it('drops the heavy-flow answer when the flow is lighter', () => {
    expect(
      completeLogDraft({ date, flow: 'light', hasHeavyFlowWarning: true }, true)
        ?.hasHeavyFlowWarning,
    ).toBe(false);
  });
});
