"""Makes the coach's clips. Usage: make.py [language ...]"""

import sys

from lines import read_lines
from master import write_clip
from speaker import SPEECH_RATE, Speaker


def main() -> None:
    lines = read_lines(sys.argv[1:])
    speaker = Speaker()
    for line in lines:
        phrases = line.phonemes.split(" | ")
        speech = [speaker.say(phrase, line.voice, line.speed) for phrase in phrases]
        lufs, peak = write_clip(speech, SPEECH_RATE, line.clip)
        print(f"{line.language}/{line.name}: {lufs} LUFS, {peak} dBTP", flush=True)


if __name__ == "__main__":
    main()
