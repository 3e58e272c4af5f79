const SAMPLES_A_SECOND = 8_000;
const BYTES_A_SAMPLE = 2;
const HEADER_BYTES = 44;

/** A pentatonic tune, in hertz, at one note a second. */
const NOTES = [262, 330, 392, 440, 523, 440, 392, 294, 330, 392, 294];

function chimeAt(time: number): number {
  const pitch = NOTES[Math.floor(time) % NOTES.length] ?? 0;
  const age = time % 1;
  const loudness = Math.min(age * 50, 1) * (1 - age) ** 3;
  return loudness * Math.sin(2 * Math.PI * pitch * age);
}

/** Chimes, as a 16-bit mono WAV file. */
export function sampleAudio(seconds: number): Buffer {
  const samples = seconds * SAMPLES_A_SECOND;
  const file = Buffer.alloc(HEADER_BYTES + samples * BYTES_A_SAMPLE);
  file.write('RIFF', 0);
  file.writeUInt32LE(file.length - 8, 4);
  file.write('WAVEfmt ', 8);
  file.writeUInt32LE(16, 16); // The length of the format block
  file.writeUInt16LE(1, 20); // Uncompressed
  file.writeUInt16LE(1, 22); // One channel
  file.writeUInt32LE(SAMPLES_A_SECOND, 24);
  file.writeUInt32LE(SAMPLES_A_SECOND * BYTES_A_SAMPLE, 28);
  file.writeUInt16LE(BYTES_A_SAMPLE, 32);
  file.writeUInt16LE(BYTES_A_SAMPLE * 8, 34);
  file.write('data', 36);
  file.writeUInt32LE(file.length - HEADER_BYTES, 40);

  for (let index = 0; index < samples; index++) {
    const level = Math.round(12_000 * chimeAt(index / SAMPLES_A_SECOND));
    file.writeInt16LE(level, HEADER_BYTES + index * BYTES_A_SAMPLE);
  }
  return file;
}
