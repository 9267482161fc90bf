import type { PracticeId } from '../../../src/domain/practice/types';
import type { Markup } from '../drawing/svg';
import { drawSheetali, drawSheetkari } from './coolingPranayama';
import {
  drawBalasana,
  drawBhujangasana,
  drawMarjariasana,
  drawPavanamuktasana,
  drawSetuBandhasana,
  drawShavasana,
} from './floorAsanas';
import { drawBhastrika, drawKapalbhati } from './forcefulPranayama';
import {
  drawIshvaraPranidhana,
  drawSantosha,
  drawShaucha,
  drawSvadhyaya,
  drawTapas,
} from './niyamas';
import {
  drawAnulomVilom,
  drawChandraBhedana,
  drawNadiShodhana,
  drawSuryaBhedana,
} from './nostrilPranayama';
import {
  drawBaddhaKonasana,
  drawParvatasana,
  drawPaschimottanasana,
  drawSukhasana,
  drawVajrasana,
} from './seatedAsanas';
import {
  drawDirgha,
  drawDirghaRechaka,
  drawSamaVritti,
  drawUdarShvasan,
} from './slowPranayama';
import { drawBhramari, drawUdgeeth, drawUjjayi } from './soundPranayama';
import {
  drawTadasana,
  drawTrikonasana,
  drawVirabhadrasana,
  drawVrikshasana,
} from './standingAsanas';
import {
  drawAhimsa,
  drawAparigraha,
  drawAsteya,
  drawBrahmacharya,
  drawSatya,
} from './yamas';

export const PICTURES: Record<PracticeId, () => Markup> = {
  ahimsa: drawAhimsa,
  anulomVilom: drawAnulomVilom,
  aparigraha: drawAparigraha,
  asteya: drawAsteya,
  baddhaKonasana: drawBaddhaKonasana,
  balasana: drawBalasana,
  bhastrika: drawBhastrika,
  bhramari: drawBhramari,
  bhujangasana: drawBhujangasana,
  brahmacharya: drawBrahmacharya,
  chandraBhedana: drawChandraBhedana,
  dirgha: drawDirgha,
  dirghaRechaka: drawDirghaRechaka,
  ishvaraPranidhana: drawIshvaraPranidhana,
  kapalbhati: drawKapalbhati,
  marjariasana: drawMarjariasana,
  nadiShodhana: drawNadiShodhana,
  parvatasana: drawParvatasana,
  paschimottanasana: drawPaschimottanasana,
  pavanamuktasana: drawPavanamuktasana,
  samaVritti: drawSamaVritti,
  santosha: drawSantosha,
  satya: drawSatya,
  setuBandhasana: drawSetuBandhasana,
  shaucha: drawShaucha,
  shavasana: drawShavasana,
  sheetali: drawSheetali,
  sheetkari: drawSheetkari,
  sukhasana: drawSukhasana,
  suryaBhedana: drawSuryaBhedana,
  svadhyaya: drawSvadhyaya,
  tadasana: drawTadasana,
  tapas: drawTapas,
  trikonasana: drawTrikonasana,
  udarShvasan: drawUdarShvasan,
  udgeeth: drawUdgeeth,
  ujjayi: drawUjjayi,
  vajrasana: drawVajrasana,
  virabhadrasana: drawVirabhadrasana,
  vrikshasana: drawVrikshasana,
};
