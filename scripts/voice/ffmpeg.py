"""Encodes, decodes and measures mono audio with the ffmpeg program."""

import re
import subprocess
from pathlib import Path
from typing import NamedTuple

import numpy as np


class Level(NamedTuple):
    lufs: float
    true_peak_db: float


def run(*arguments: str | Path, data: bytes = b"") -> subprocess.CompletedProcess:
    command = ["ffmpeg", "-hide_banner", "-nostats", "-y", *arguments]
    result = subprocess.run(command, input=data, capture_output=True, check=False)
    if result.returncode:
        raise RuntimeError(result.stderr.decode())
    return result


def raw(rate: int) -> list[str]:
    return ["-f", "f32le", "-ac", "1", "-ar", str(rate)]


def encode(samples: np.ndarray, rate: int, filters: list[str], clip: Path) -> None:
    mp3 = ["-ar", "32000", "-c:a", "libmp3lame", "-b:a", "64k", "-id3v2_version", "0"]
    data = samples.astype("<f4").tobytes()
    run(*raw(rate), "-i", "-", "-af", ",".join(filters), *mp3, clip, data=data)


def decode(clip: Path, rate: int) -> np.ndarray:
    return np.frombuffer(run("-i", clip, *raw(rate), "-").stdout, "<f4")


def measure(clip: Path) -> Level:
    log = run("-i", clip, "-af", "ebur128=peak=true", "-f", "null", "-").stderr
    summary = log.decode().rpartition("Summary:")[2]
    lufs, peak = re.findall(r"\b(?:I|Peak):\s+(\S+)", summary)
    return Level(float(lufs), float(peak))
