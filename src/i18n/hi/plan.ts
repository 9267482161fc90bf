import type { plan as source } from '../en/plan';
import type { Translation } from '../translation';

export const plan: Translation<typeof source> = {
  names: { reversal42: 'संतुलन योजना', enhancement21: 'निखार योजना' },
  disclaimer: 'यह योजना रोज़ की अच्छी आदतों के लिए है, यह कोई इलाज नहीं है।',
};
