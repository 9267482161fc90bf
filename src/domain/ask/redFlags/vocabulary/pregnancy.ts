import { BABY, NOT } from './common';

const PREGNANT =
  'pregnan*|~pregnant|~pregnancy|=preg|preggo|pregn*|prego|प्रेगन*|प्रेग्न*|प्रैग्न*';
const MONTH = 'mahina|mahine|month|मंथ|maah';
const ORDINAL = `dusra|dusre|teesra|teesre|chautha|chauthe|panchv*|pachv*|chhatha|chhathe|chhata|chhate|saatv*|
  सातव*|aathv*|nauv*|nava|nave|navan|naven|third|fourth|fifth|sixth|seventh|eighth|ninth|
  नाइंथ|एट्थ|सेवंथ|सिक्स्थ|फिफ्थ|फोर्थ|थर्ड`;

export const PREGNANCY = `
  ${PREGNANT}|garbh|garbhasth|garbhvati|garbhavastha|garbhwati|garbhini|hamila|expecting|
    trimester|timahi|conceived|=ivf|womb|kokh|unborn|bump,
  pet|umeed se hu|hai|thi, pair|paon|paanv bhari hai, maa banne, ${BABY} hone wala|wali,
  pet me|ka|wala .. ${BABY}, ${BABY} pet me, carrying .. ${BABY}|twins,
  ${ORDINAL} ${MONTH}, 2-9 th|rd|nd|va|van|ve|ven|wa ${MONTH}, 2-9 ${MONTH} chal*|along|gone,
  4-42 weeks|wks|week along|gone|in|today, at|am|im 4-42 weeks|wks,
  20-42 weeks|wks|week|hafte|hafta, 4-42 th|va|ve|van week|hafta|hafte, due date|next|in,
  delivery|डिलीवरी .. date|baki|pehle, test|टेस्ट|kit .. positive|पॉजिटिव, positive .. test,
  !after|avoid|prevent|post|before|get|getting|become .. ${PREGNANT},
  !${PREGNANT}|garbhavastha ke baad, !${PREGNANT} se bach*`;

export const POSTPARTUM = `
  postpartum|postnatal|delivered|prasav|jachgi|jaapa|sutika|caesarean|cesarean|सिजेरियन|
    stitches|taanke,
  =c section, gave|giving birth, after .. delivery|birth, delivery|डिलीवरी .. baad|hui|ago`;

export const WATERS_BROKE = `
  water|waters .. broke|broken|burst, waters .. gone|went, water|waters breaking, amniotic,
  paani .. thaili|theli, thaili|theli|potli .. phat*|phoot*, paani chhoot*|toot*,
  वॉटर|वाटर ब्रेक|बैग,
  miscarr*|~miscarriage|मिसकैरेज|garbhpat|ectopic|eclampsia|preeclampsia, ${BABY} gir gaya|na|न,
  labour|labor|लेबर pain*|started|पेन, in labour|labor, prasav peeda,
  !after .. miscarr*, !miscarr*|मिसकैरेज|garbhpat ke baad, !prepar*|ready .. labour|labor`;

export const LEAKING = `
  leak*|लीक|=gush*|trickl*|dripping|risav|ris|tapak*|contraction*,
  watery|clear discharge|fluid|liquid,
  water|fluid|liquid .. coming|came|running|flowing,
  paani|taral .. nikal*|beh*|gir*|ja|jaa|aa|aaya|aane|chal*, paani jaisa,
  underwear|panty|panties|pants|bed|kapde|salwar|chaddi|bistar .. wet|soaked|geela|geeli|geele|
    bheeg*,
  wet .. underwear|panty|down,
  geela|geelapan|wetness, feel* wet|damp, tissue|tukda|tukde .. came|out|nikal*,
  pass* .. tissue,
  yoni|neeche|vagina .. paani|water|fluid,
  !muh|munh|aankh*|naak .. paani, !urine|pee|peshab|breast*|nipple*|milk .. leak*,
  !leak* .. urine|pee|milk`;

export const FETUS = `${BABY}|womb|bump|kokh|garbh, little one, pet me|ke`;

export const MOVEMENT = `
  =move|moves|moved|moving|=movin|~movement|movements|=moovment|मूवमेंट|kick*|किक*|flutter*|
    wriggl*|=stir*,
  response|respond*|gatividhi*|gati|sakriya|=सक्रिय|halchal|hulchul|harkat*|hil|hila|hili|hilta|
    hilti|hilna|hilne|hilte|hiljul|hildul|ghoom*|laat|=laate|=लातें|laaten|lath|dhadkan|
    heartbeat`;

export const REDUCED = `
  ${NOT}|less|lesser|fewer|reduc*|decreas*|=slow*|=stop*|=weak*|nothing|none|only|quiet*|
    dropped,
  kam|kami|band|dheemi|dheema|dheere|sust|ruk*|=ghat*|=घट*|sirf`;

export const FETUS_STILL = `
  ${BABY} .. quiet|quieter|silent|shaant|chup|sust,
  ${BABY} .. very|gone|so|unusually|been still, ${NOT} .. feel|felt|feeling .. ${BABY}|kick*,
  ${BABY} .. mehsoos|mahsus .. ${NOT}, ${NOT}|fewer|less|reduced .. kicks|kicking,
  kick|kicks|kicking|किक .. ${NOT}|only|low|stopped|less|reduced|kam|band,
  halchal .. ${NOT}|kam|band,
  ${BABY} .. ${NOT}|less .. =active, ${BABY} .. inactive,
  ${NOT} .. feel|felt anything|him|her|it .. today|since|hours|morning|inside|move,
  pet me .. kuch|koi .. ${NOT} .. lag*|mehsoos|pata, pet me .. kuch|koi .. mehsoos ${NOT},
  bump|womb .. still|quiet|silent, ${BABY} .. pata ${NOT} chal*|lag*,
  ${BABY} .. aahat|ehsaas .. ${NOT}, pet me .. sannata|shaant,
  ${BABY} .. slow|dheema|dheela|sluggish ho|today|hai|pad`;

export const FACE = `=face|eyes|chehra|chehre|muh|munh|aankh*`;

export const WOUND_INFECTION = `
  =pus|foul|smelly|oozing|mavad|=peep|=पीप|badbu*, stitches|wound|taanke .. open*|khul*|pak`;

export const BABY_UNWELL = `
  ${BABY} .. limp|floppy|unresponsive, ${BABY} .. ${NOT} .. waking|wake|respond*,
  ${BABY} .. uth|jaag .. ${NOT}`;
