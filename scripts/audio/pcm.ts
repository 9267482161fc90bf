import { execFileSync } from 'node:child_process';
import { respellForEspeak } from './respell';

/** Every clip is mono signed 16-bit little-endian PCM at espeak-ng's rate. */
const SAMPLE_RATE = 22_050;
const BYTES_PER_SAMPLE = 2;
const WAV_HEADER_BYTES = 44;
const FULL_SCALE = 2 ** 15;

const CHIME_SECONDS = 1.6;
const CHIME_ATTACK_SECONDS = 0.02;
const CHIME_AMPLITUDE = 0.3;

export function getDurationSeconds(clip: Buffer): number {
  return clip.length / BYTES_PER_SAMPLE / SAMPLE_RATE;
}

export function createSilence(durationSeconds: number): Buffer {
  return Buffer.alloc(
    Math.round(durationSeconds * SAMPLE_RATE) * BYTES_PER_SAMPLE,
  );
}

export function synthesizeSpeech(hindiText: string): Buffer {
  const wav = execFileSync('espeak-ng', [
    '-v',
    'hi+f3',
    '-s',
    '135',
    '--stdout',
    respellForEspeak(hindiText),
  ]);
  return wav.subarray(WAV_HEADER_BYTES);
}

/** Returns a soft bell tone, padded with silence to `durationSeconds`. */
export function synthesizeChime(
  frequencyHz: number,
  durationSeconds = CHIME_SECONDS,
): Buffer {
  const clip = createSilence(durationSeconds);
  for (let index = 0; index < CHIME_SECONDS * SAMPLE_RATE; index += 1) {
    const time = index / SAMPLE_RATE;
    const attack = Math.min(1, time / CHIME_ATTACK_SECONDS);
    const decay = (1 - time / CHIME_SECONDS) ** 3;
    const angle = 2 * Math.PI * frequencyHz * time;
    const wave = Math.sin(angle) + 0.3 * decay * Math.sin(2 * angle);
    clip.writeInt16LE(
      Math.round(FULL_SCALE * CHIME_AMPLITUDE * attack * decay * wave),
      index * BYTES_PER_SAMPLE,
    );
  }
  return clip;
}

export function writeAacFile(clip: Buffer, outputPath: string): void {
  const inputOptions = `-f s16le -ar ${SAMPLE_RATE} -ac 1 -i -`;
  // `bitexact` omits version tags, so that unchanged text gives an unchanged file.
  const outputOptions =
    '-af volume=1dB -c:a aac -b:a 32k -movflags +faststart -bitexact';
  execFileSync(
    'ffmpeg',
    [...`-y -v error ${inputOptions} ${outputOptions}`.split(' '), outputPath],
    { input: clip },
  );
}
