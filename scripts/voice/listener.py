"""Transcribes a clip with Whisper, given neither its language nor a prompt."""

from pathlib import Path
from typing import NamedTuple

import torch
from transformers import WhisperForConditionalGeneration, WhisperProcessor

import ffmpeg

WHISPER_RATE = 16_000
THREADS = 2


class Heard(NamedTuple):
    language: str
    text: str


class Listener:
    def __init__(self, model: str) -> None:
        torch.set_num_threads(THREADS)
        self.processor = WhisperProcessor.from_pretrained(model)
        self.model = WhisperForConditionalGeneration.from_pretrained(model)

    @torch.inference_mode()
    def hear(self, clip: Path) -> Heard:
        samples = ffmpeg.decode(clip, WHISPER_RATE)
        audio = self.processor(samples, sampling_rate=WHISPER_RATE, return_tensors="pt")
        encoded = self.model.get_encoder()(audio.input_features)
        detected = self.model.detect_language(encoder_outputs=encoded)
        language = self.processor.decode(detected).strip("<|>")
        tokens = self.model.generate(
            encoder_outputs=encoded, language=language, task="transcribe"
        )
        text = self.processor.decode(tokens[0], skip_special_tokens=True)
        return Heard(language, text.strip())
