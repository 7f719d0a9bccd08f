// Synthesises the app's two sounds. The Xcode project references the same files.
import { Buffer } from 'node:buffer';
import { writeFileSync } from 'node:fs';

const OUTPUT_DIRECTORY = new URL('../android/app/src/main/res/raw/', import.meta.url);
const SAMPLE_RATE_HZ = 11_025;
const PEAK_AMPLITUDE = 0.95 * 0x7fff;
/** Fading each tone in and out prevents clicks, also where the alarm loops. */
const FADE_S = 0.006;

function createTone(frequencyHz, durationS) {
  return Array.from({ length: Math.round(durationS * SAMPLE_RATE_HZ) }, (_, index) => {
    const timeS = index / SAMPLE_RATE_HZ;
    const envelope = Math.min(1, timeS / FADE_S, (durationS - timeS) / FADE_S);
    return envelope * Math.sin(2 * Math.PI * frequencyHz * timeS);
  });
}

function createSilence(durationS) {
  return createTone(0, durationS);
}

/** Mono 16-bit linear PCM, which iOS notifications accept. */
function writeWav(fileName, samples) {
  const dataSize = samples.length * 2;
  const wav = Buffer.alloc(44 + dataSize);
  wav.write('RIFF', 0);
  wav.writeUInt32LE(36 + dataSize, 4);
  wav.write('WAVEfmt ', 8);
  wav.writeUInt32LE(16, 16); // Format chunk size.
  wav.writeUInt16LE(1, 20); // PCM.
  wav.writeUInt16LE(1, 22); // Channel count.
  wav.writeUInt32LE(SAMPLE_RATE_HZ, 24);
  wav.writeUInt32LE(SAMPLE_RATE_HZ * 2, 28); // Bytes per second.
  wav.writeUInt16LE(2, 32); // Bytes per frame.
  wav.writeUInt16LE(16, 34); // Bits per sample.
  wav.write('data', 36);
  wav.writeUInt32LE(dataSize, 40);
  samples.forEach((sample, index) =>
    wav.writeInt16LE(Math.round(sample * PEAK_AMPLITUDE), 44 + index * 2),
  );
  writeFileSync(new URL(fileName, OUTPUT_DIRECTORY), wav);
}

// Phone speakers are loudest from 1 to 3 kHz.
const overSpeedBeep = [...createTone(1319, 0.18), ...createSilence(0.09)];
writeWav('over_speed.wav', Array(3).fill(overSpeedBeep).flat());

// 800 ms on and 400 ms off, like the alarm's vibration. iOS ignores a notification sound of 30 s or more.
const alarmTrill = [...createTone(1568, 0.1), ...createTone(2093, 0.1)];
const alarmCycle = [...Array(4).fill(alarmTrill).flat(), ...createSilence(0.4)];
writeWav('alarm.wav', Array(12).fill(alarmCycle).flat());
