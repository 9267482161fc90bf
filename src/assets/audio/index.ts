import type { BreathPhaseKind } from '../../domain/practice/breathPhases';
import type { PracticeId, VoiceGuideTiming } from '../../domain/practice/types';
import ahimsa from './ahimsa.m4a';
import anulomVilom from './anulomVilom.m4a';
import aparigraha from './aparigraha.m4a';
import asteya from './asteya.m4a';
import baddhaKonasana from './baddhaKonasana.m4a';
import balasana from './balasana.m4a';
import bhastrika from './bhastrika.m4a';
import bhramari from './bhramari.m4a';
import bhujangasana from './bhujangasana.m4a';
import brahmacharya from './brahmacharya.m4a';
import chandraBhedana from './chandraBhedana.m4a';
import dirgha from './dirgha.m4a';
import dirghaRechaka from './dirghaRechaka.m4a';
import exhaleChime from './exhaleChime.m4a';
import holdChime from './holdChime.m4a';
import inhaleChime from './inhaleChime.m4a';
import ishvaraPranidhana from './ishvaraPranidhana.m4a';
import kapalbhati from './kapalbhati.m4a';
import marjariasana from './marjariasana.m4a';
import nadiShodhana from './nadiShodhana.m4a';
import parvatasana from './parvatasana.m4a';
import paschimottanasana from './paschimottanasana.m4a';
import pavanamuktasana from './pavanamuktasana.m4a';
import samaVritti from './samaVritti.m4a';
import santosha from './santosha.m4a';
import satya from './satya.m4a';
import setuBandhasana from './setuBandhasana.m4a';
import shaucha from './shaucha.m4a';
import shavasana from './shavasana.m4a';
import sheetali from './sheetali.m4a';
import sheetkari from './sheetkari.m4a';
import sukhasana from './sukhasana.m4a';
import suryaBhedana from './suryaBhedana.m4a';
import svadhyaya from './svadhyaya.m4a';
import tadasana from './tadasana.m4a';
import tapas from './tapas.m4a';
import trikonasana from './trikonasana.m4a';
import udarShvasan from './udarShvasan.m4a';
import udgeeth from './udgeeth.m4a';
import ujjayi from './ujjayi.m4a';
import vajrasana from './vajrasana.m4a';
import virabhadrasana from './virabhadrasana.m4a';
import vrikshasana from './vrikshasana.m4a';
import timings from './timings.json';

export const VOICE_GUIDES: Record<PracticeId, number> = {
  sukhasana,
  tadasana,
  balasana,
  bhujangasana,
  vrikshasana,
  marjariasana,
  baddhaKonasana,
  vajrasana,
  parvatasana,
  trikonasana,
  virabhadrasana,
  setuBandhasana,
  paschimottanasana,
  pavanamuktasana,
  shavasana,
  anulomVilom,
  bhramari,
  udarShvasan,
  dirgha,
  samaVritti,
  dirghaRechaka,
  udgeeth,
  ujjayi,
  sheetali,
  sheetkari,
  chandraBhedana,
  suryaBhedana,
  nadiShodhana,
  kapalbhati,
  bhastrika,
  ahimsa,
  satya,
  asteya,
  brahmacharya,
  aparigraha,
  shaucha,
  santosha,
  tapas,
  svadhyaya,
  ishvaraPranidhana,
};

export const VOICE_GUIDE_TIMINGS: Record<PracticeId, VoiceGuideTiming> =
  timings;

export const BREATH_CHIMES: Record<BreathPhaseKind, number> = {
  inhale: inhaleChime,
  hold: holdChime,
  exhale: exhaleChime,
};
