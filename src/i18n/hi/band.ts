import type { band as source } from '../en/band';
import type { Translation } from '../translation';

export const band: Translation<typeof source> = {
  monitor: {
    channelName: 'बैंड का कनेक्शन',
    title: 'आपके बैंड से संपर्क चालू है',
    body: 'ऐप बंद होने पर भी ऋतुलय सिंक करता रहता है।',
  },
};
