// Synthesizes the clips in assets/sounds as sums of damped sine waves. The output is deterministic.
import { Buffer } from 'node:buffer';
import { mkdirSync, writeFileSync } from 'node:fs';

const OUTPUT_DIRECTORY = 'assets/sounds';
const SAMPLE_RATE_HZ = 44_100;
const BYTES_PER_SAMPLE = 2;
const WAV_HEADER_BYTES = 44;
const FADE_OUT_SEC = 0.03;

// Each partial is [frequency ratio, amplitude, decay time constant in seconds].
const WOOD_BLOCK = {
  attackSec: 0.0006,
  partials: [
    [0.42, 0.45, 0.02],
    [1, 1, 0.013],
    [1.58, 0.5, 0.008],
    [2.57, 0.32, 0.005],
    [4.1, 0.18, 0.0025],
    [6.3, 0.08, 0.0012],
  ],
};
const MARIMBA = {
  attackSec: 0.003,
  partials: [
    [1, 1, 0.11],
    [4, 0.16, 0.03],
    [9.2, 0.03, 0.01],
  ],
};
const CHIME = {
  attackSec: 0.004,
  partials: [
    [1, 1, 0.22],
    [2, 0.35, 0.15],
    [3, 0.14, 0.08],
    [4.2, 0.06, 0.04],
  ],
};

// Each note is [start in seconds, frequency in hertz]. Phone speakers are weak below 400 Hz.
const CLIPS = {
  'white-press': { timbre: WOOD_BLOCK, durationSec: 0.14, peak: 0.7, notes: [[0, 1_050]] },
  'black-press': { timbre: WOOD_BLOCK, durationSec: 0.14, peak: 0.7, notes: [[0, 790]] },
  'low-time': {
    timbre: MARIMBA,
    durationSec: 0.8,
    peak: 0.8,
    notes: [
      [0, 880],
      [0.13, 880],
      [0.26, 1_174.66],
    ],
  },
  flag: {
    timbre: CHIME,
    durationSec: 1.4,
    peak: 0.85,
    notes: [
      [0, 783.99],
      [0.18, 659.25],
      [0.36, 523.25],
    ],
  },
  announcement: { timbre: MARIMBA, durationSec: 0.55, peak: 0.6, notes: [[0, 659.25]] },
};

function getNoteSample({ attackSec, partials }, frequencyHz, timeSec) {
  if (timeSec < 0) {
    return 0;
  }
  let sample = 0;
  for (const [ratio, amplitude, decaySec] of partials) {
    const phase = 2 * Math.PI * frequencyHz * ratio * timeSec;
    sample += amplitude * Math.exp(-timeSec / decaySec) * Math.sin(phase);
  }
  return sample * Math.min(1, timeSec / attackSec);
}

/** Returns samples in the range -peak..peak that start and end at zero. */
function synthesizeClip({ timbre, durationSec, peak, notes }) {
  const samples = Array.from({ length: Math.round(durationSec * SAMPLE_RATE_HZ) }, (_, index) => {
    const timeSec = index / SAMPLE_RATE_HZ;
    let sample = 0;
    for (const [startSec, frequencyHz] of notes) {
      sample += getNoteSample(timbre, frequencyHz, timeSec - startSec);
    }
    return sample * Math.min(1, (durationSec - timeSec) / FADE_OUT_SEC);
  });
  const maxAmplitude = samples.reduce((max, sample) => Math.max(max, Math.abs(sample)), 0);
  return samples.map((sample) => (sample * peak) / maxAmplitude);
}

/** Encodes `samples` as 16-bit mono PCM. */
function encodeWav(samples) {
  const dataBytes = samples.length * BYTES_PER_SAMPLE;
  const buffer = Buffer.alloc(WAV_HEADER_BYTES + dataBytes);
  buffer.write('RIFF', 0);
  buffer.writeUInt32LE(buffer.length - 8, 4);
  buffer.write('WAVEfmt ', 8);
  buffer.writeUInt32LE(16, 16); // Size of the format chunk.
  buffer.writeUInt16LE(1, 20); // PCM.
  buffer.writeUInt16LE(1, 22); // Channel count.
  buffer.writeUInt32LE(SAMPLE_RATE_HZ, 24);
  buffer.writeUInt32LE(SAMPLE_RATE_HZ * BYTES_PER_SAMPLE, 28);
  buffer.writeUInt16LE(BYTES_PER_SAMPLE, 32);
  buffer.writeUInt16LE(BYTES_PER_SAMPLE * 8, 34);
  buffer.write('data', 36);
  buffer.writeUInt32LE(dataBytes, 40);
  samples.forEach((sample, index) => {
    buffer.writeInt16LE(Math.round(sample * 32_767), WAV_HEADER_BYTES + index * BYTES_PER_SAMPLE);
  });
  return buffer;
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const [name, clip] of Object.entries(CLIPS)) {
  const outputPath = `${OUTPUT_DIRECTORY}/${name}.wav`;
  writeFileSync(outputPath, encodeWav(synthesizeClip(clip)));
  console.log(`Wrote ${outputPath}`);
}
