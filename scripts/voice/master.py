"""Trims and fades speech, and writes it as an MP3 at the coach's level."""

from pathlib import Path

import numpy as np

import ffmpeg

TARGET_LUFS = -19.0
TOLERANCE_LU = 0.15
MAX_TRUE_PEAK_DB = -3.0
MAX_PASSES = 6

FRAME_S = 0.005
SILENCE_DB = -42
FADE_IN_S = 0.025
FADE_OUT_S = 0.06
MARGIN_S = 0.02
PAUSE_S = 0.22

# Takes off the rumble that a car's speakers would boom.
HIGH_PASS = "highpass=f=70"
# Holds peaks at -4 dB, which leaves room for the encoder's overshoot.
LIMITER = "alimiter=limit=0.63:level=false:latency=true"


def trim(samples: np.ndarray, rate: int) -> np.ndarray:
    """Cuts both ends where they are SILENCE_DB under the loudest frame."""
    size = round(FRAME_S * rate)
    frames = samples[: len(samples) // size * size].reshape(-1, size)
    power = np.mean(frames**2, axis=1)
    audible = np.flatnonzero(power > power.max() * 10 ** (SILENCE_DB / 10))
    return frames[audible[0] : audible[-1] + 1].ravel()


def fade(samples: np.ndarray, rate: int) -> np.ndarray:
    seconds = np.arange(len(samples)) / rate
    ramp = np.minimum(seconds / FADE_IN_S, seconds[::-1] / FADE_OUT_S).clip(max=1)
    return samples * np.sin(ramp * np.pi / 2) ** 2


def join(phrases: list[np.ndarray], rate: int) -> np.ndarray:
    """Kokoro hurries over commas, so a pause is silence between separate phrases."""
    pause = np.zeros(round(PAUSE_S * rate))
    edited = [fade(trim(phrase, rate), rate) for phrase in phrases]
    parts = [part for phrase in edited for part in (pause, phrase)]
    return np.concatenate(parts[1:])


def write_clip(phrases: list[np.ndarray], rate: int, clip: Path) -> ffmpeg.Level:
    """Limiting and encoding both move the level, so the gain is set from the MP3."""
    samples = np.pad(join(phrases, rate), round(MARGIN_S * rate))
    clip.parent.mkdir(parents=True, exist_ok=True)
    gain_db = 0.0
    for _ in range(MAX_PASSES):
        ffmpeg.encode(samples, rate, [HIGH_PASS, f"volume={gain_db}dB", LIMITER], clip)
        level = ffmpeg.measure(clip)
        shortfall = TARGET_LUFS - level.lufs
        if abs(shortfall) <= TOLERANCE_LU and level.true_peak_db <= MAX_TRUE_PEAK_DB:
            return level
        gain_db += shortfall
    raise RuntimeError(f"{clip} did not reach the coach's level: {level}")
