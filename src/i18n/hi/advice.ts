import type { advice as source } from '../en/advice';
import type { Translation } from '../translation';

export const advice: Translation<typeof source> = {
  inputs: {
    rhr: 'आराम की धड़कन',
    sleepingHr: 'नींद में धड़कन',
    hrv: 'धड़कन का लचीलापन',
    spo2: 'खून में ऑक्सीजन',
    respRate: 'एक मिनट में साँसें',
    skinTemp: 'त्वचा का तापमान',
    sleepMin: 'कुल नींद',
    sleepEfficiency: 'बिस्तर पर नींद का हिस्सा',
    deepMin: 'गहरी नींद',
    remMin: 'सपनों वाली नींद',
    systolic: 'ब्लड प्रेशर, ऊपर वाला',
    diastolic: 'ब्लड प्रेशर, नीचे वाला',
    glucoseFasting: 'शुगर, खाली पेट',
    glucoseAfterMeal: 'शुगर, खाने के बाद',
    vo2max: 'दमखम',
  },
  findings: {
    rhrHigh: {
      short: 'आराम की धड़कन रोज़ से तेज़ है।',
      full: 'आराम में आपकी धड़कन एक मिनट में {{value}} है, जो आम तौर पर {{usual}} रहती है।',
    },
    sleepingHrHigh: {
      short: 'नींद में दिल ने ज़्यादा मेहनत की।',
      full: 'नींद में आपकी धड़कन एक मिनट में {{value}} रही, जो आम तौर पर {{usual}} रहती है।',
    },
    sleepingHrLow: {
      short: 'नींद में धड़कन रोज़ से धीमी रही।',
      full: 'नींद में आपकी धड़कन धीमी होकर एक मिनट में {{value}} रही, जो आम तौर पर {{usual}} रहती है।',
    },
    hrvLow: {
      short: 'शरीर को रोज़ जितना आराम नहीं मिला।',
      full: 'नींद में शरीर को पूरा आराम नहीं मिला: धड़कन का लचीलापन {{value}} रहा, जो आम तौर पर {{usual}} रहता है।',
    },
    spo2Low: {
      short: 'ऑक्सीजन रोज़ से कम रही।',
      full: 'आपके खून में ऑक्सीजन {{value}} रही, जो आम तौर पर {{usual}} रहती है।',
    },
    respRateHigh: {
      short: 'साँस रोज़ से तेज़ चली।',
      full: 'आराम में आपने एक मिनट में {{value}} साँसें लीं, आम तौर पर आप {{usual}} लेती हैं।',
    },
    respRateLow: {
      short: 'साँस रोज़ से धीमी चली।',
      full: 'आपकी साँस धीमी होकर एक मिनट में {{value}} रही, जो आम तौर पर {{usual}} रहती है।',
    },
    skinTempHigh: {
      short: 'त्वचा रोज़ से गरम रही।',
      full: 'नींद में आपकी त्वचा रोज़ से {{difference}} ज़्यादा गरम रही।',
    },
    skinTempLow: {
      short: 'त्वचा रोज़ से ठंडी रही।',
      full: 'नींद में आपकी त्वचा रोज़ से {{difference}} ठंडी रही।',
    },
    sleepMinLow: {
      short: 'नींद रोज़ से {{difference}} कम हुई।',
      full: 'आप {{value}} सोईं, यानी रोज़ से {{difference}} कम।',
    },
    sleepEfficiencyLow: {
      short: 'नींद रोज़ से ज़्यादा टूटी।',
      full: 'आपकी नींद बीच-बीच में टूटी: बिस्तर पर {{value}} समय ही नींद आई, जो आम तौर पर {{usual}} रहता है।',
    },
    deepMinLow: {
      short: 'गहरी नींद कम मिली।',
      full: 'आपको {{value}} गहरी नींद मिली, आम तौर पर {{usual}} मिलती है।',
    },
    remMinLow: {
      short: 'सपनों वाली नींद कम मिली।',
      full: 'मन को ताज़ा करने वाली सपनों की नींद {{value}} मिली, आम तौर पर {{usual}} मिलती है।',
    },
    systolicHigh: {
      short: 'ब्लड प्रेशर रोज़ से ज़्यादा है।',
      full: 'आपका ऊपर वाला ब्लड प्रेशर बढ़कर {{value}} आया, जो आम तौर पर {{usual}} रहता है।',
    },
    systolicLow: {
      short: 'ब्लड प्रेशर रोज़ से कम है।',
      full: 'आपका ऊपर वाला ब्लड प्रेशर घटकर {{value}} आया, जो आम तौर पर {{usual}} रहता है।',
    },
    diastolicHigh: {
      short: 'ब्लड प्रेशर रोज़ से ज़्यादा है।',
      full: 'आपका नीचे वाला ब्लड प्रेशर बढ़कर {{value}} आया, जो आम तौर पर {{usual}} रहता है।',
    },
    diastolicLow: {
      short: 'ब्लड प्रेशर रोज़ से कम है।',
      full: 'आपका नीचे वाला ब्लड प्रेशर घटकर {{value}} आया, जो आम तौर पर {{usual}} रहता है।',
    },
    glucoseFastingHigh: {
      short: 'शुगर रोज़ से ज़्यादा है।',
      full: 'आपकी खाली पेट शुगर बढ़कर {{value}} आई, जो आम तौर पर {{usual}} रहती है।',
    },
    glucoseFastingLow: {
      short: 'शुगर रोज़ से कम है।',
      full: 'आपकी खाली पेट शुगर घटकर {{value}} आई, जो आम तौर पर {{usual}} रहती है।',
    },
    glucoseAfterMealHigh: {
      short: 'शुगर रोज़ से ज़्यादा है।',
      full: 'खाने के बाद आपकी शुगर बढ़कर {{value}} आई, जो आम तौर पर {{usual}} रहती है।',
    },
    glucoseAfterMealLow: {
      short: 'शुगर रोज़ से कम है।',
      full: 'खाने के बाद आपकी शुगर घटकर {{value}} आई, जो आम तौर पर {{usual}} रहती है।',
    },
    vo2maxLow: {
      short: 'दमखम पहले से कम है।',
      full: 'आपके दमखम की रीडिंग {{value}} आई, जो आम तौर पर {{usual}} रहती है।',
    },
  },
  usual: {
    cardiac: 'दिल को रोज़ जैसा आराम मिला।',
    sleep: 'नींद रोज़ जैसी रही।',
    recovery: 'शरीर रोज़ की तरह तरोताज़ा है।',
    respiratory: 'साँस रोज़ की तरह सहज रही।',
    temperature: 'त्वचा का तापमान रोज़ जैसा रहा।',
    circulatory: 'पिछली रीडिंग के आसपास ही है।',
  },
  lowRecovery: 'थकान पूरी नहीं उतरी। कसरत हल्की रखें।',
  usualLutealWarmth: 'पीरियड से पहले इतनी गरमाहट सामान्य है।',
  lutealNote:
    'ओव्यूलेशन के बाद शरीर थोड़ा गरम रहता है और धड़कन थोड़ी तेज़। आपके सामान्य दायरे में यह पहले से जोड़ा गया है।',
  steadyDay: 'आज के स्कोर आपके सामान्य दायरे में हैं।',
  mostlyUsual: 'लगभग सामान्य',
  needsAttention: 'ध्यान दें',
  states: {
    needsBand: {
      status: 'स्कोर के लिए बैंड का डेटा चाहिए',
      message: 'बैंड जोड़ें और एक हफ़्ता पहनें।',
    },
    learning: {
      status: 'आपका सामान्य समझ रहे हैं',
      message: 'तुलना के लिए काफ़ी दिन होते ही यह स्कोर दिखने लगेगा।',
    },
    needsMoreEntries: {
      status: 'आपका सामान्य समझ रहे हैं',
      message: 'एक ही तरह की चौथी रीडिंग से स्कोर दिखने लगेगा।',
    },
    needsEntry: {
      status: 'डेटा कम है',
      message: 'ब्लड प्रेशर या शुगर की रीडिंग जोड़ें।',
    },
    sleepPending: {
      status: 'बस थोड़ी देर',
      message: 'उठने के एक घंटे बाद दिखेगा।',
    },
    unsupported: {
      status: 'डेटा कम है',
      message: 'आपका बैंड यह नहीं नापता।',
    },
    noData: {
      status: 'डेटा कम है',
      message: 'आज नींद की कोई रीडिंग अभी नहीं आई।',
    },
  },
};
