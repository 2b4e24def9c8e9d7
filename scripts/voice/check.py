"""Checks each shipped clip's language, words and level, and fails on any miss."""

from argparse import ArgumentParser

import ffmpeg
from error_rate import character_error_rate
from lines import Line, read_lines
from listener import Listener
from master import MAX_TRUE_PEAK_DB, TARGET_LUFS

MAX_ERROR_RATE = 0.1
MAX_LEVEL_ERROR_LU = 0.5


def check(line: Line, listener: Listener) -> bool:
    heard = listener.hear(line.clip)
    errors = character_error_rate(line.text, heard.text, line.language)
    lufs, peak = ffmpeg.measure(line.clip)
    passed = (
        heard.language == line.language.partition("-")[0]
        and errors <= MAX_ERROR_RATE
        and abs(lufs - TARGET_LUFS) <= MAX_LEVEL_ERROR_LU
        and peak <= MAX_TRUE_PEAK_DB
    )
    print(
        f"{'ok' if passed else 'MISS':4} {line.language:7} {line.name:8}",
        f"{lufs} LUFS {peak} dBTP {errors:6.1%} [{heard.language}] {heard.text}",
        flush=True,
    )
    return passed


def main() -> None:
    parser = ArgumentParser(description=__doc__)
    parser.add_argument("languages", nargs="*", help="all, unless some are named")
    parser.add_argument("--model", default="openai/whisper-small")
    arguments = parser.parse_args()
    lines = read_lines(arguments.languages)
    listener = Listener(arguments.model)
    passed = sum(check(line, listener) for line in lines)
    print(f"{passed} passed, {len(lines) - passed} failed")
    raise SystemExit(0 if passed == len(lines) else 1)


if __name__ == "__main__":
    main()
