"""Turns phonemes into speech with Kokoro-82M."""

import json
import subprocess
import tarfile
from pathlib import Path
from tempfile import TemporaryDirectory

import numpy as np
import onnx
import onnxruntime
from huggingface_hub import hf_hub_download

MODEL = "onnx-community/Kokoro-82M-v1.0-ONNX"
REVISION = "1939ad2a8e416c0acfeecc08a694d14ef25f2231"
VOICES_PACKAGE = "kokoro-js@1.2.1"
SPEECH_RATE = 24_000
STYLE_SIZE = 256
PAD_TOKEN = 0
THREADS = 2


def download_voices() -> dict[str, np.ndarray]:
    """Each voice by name, as one style vector for every length of phrase."""
    with TemporaryDirectory() as folder:
        pack = ["npm", "pack", "--silent", VOICES_PACKAGE]
        name = subprocess.check_output(pack, cwd=folder, text=True).strip()
        with tarfile.open(Path(folder, name)) as archive:
            archive.extractall(folder, filter="data")
        return {
            file.stem: np.fromfile(file, np.float32).reshape(-1, 1, STYLE_SIZE)
            for file in Path(folder).glob("package/voices/*.bin")
        }


def open_model() -> onnxruntime.InferenceSession:
    """Kokoro, with its speed input widened from one number to one for each token."""
    model = onnx.load(hf_hub_download(MODEL, "onnx/model.onnx", revision=REVISION))
    speed = next(entry for entry in model.graph.input if entry.name == "speed")
    speed.type.tensor_type.shape.dim[0].dim_param = "sequence_length"
    options = onnxruntime.SessionOptions()
    options.intra_op_num_threads = THREADS
    return onnxruntime.InferenceSession(model.SerializeToString(), options)


def token_speeds(count: int, speed: float) -> np.ndarray:
    """The ends keep their natural pace: slowed, Kokoro opens with a stray vowel."""
    speeds = np.ones(count, np.float32)
    speeds[2:-2] = speed
    return speeds


class Speaker:
    def __init__(self) -> None:
        tokenizer = Path(hf_hub_download(MODEL, "tokenizer.json", revision=REVISION))
        self.session = open_model()
        self.tokens = json.loads(tokenizer.read_bytes())["model"]["vocab"]
        self.voices = download_voices()

    def say(self, phonemes: str, voice: str, speed: float) -> np.ndarray:
        """`voice` names one voice, or several joined by + for an even blend."""
        if unknown := sorted(set(phonemes) - set(self.tokens)):
            raise ValueError(f"Kokoro lacks {' '.join(unknown)} in: {phonemes}")
        tokens = [self.tokens[symbol] for symbol in phonemes]
        padded = [PAD_TOKEN, *tokens, PAD_TOKEN]
        styles = [self.voices[name][len(tokens) - 1] for name in voice.split("+")]
        inputs = {
            "input_ids": np.array([padded], np.int64),
            "style": np.mean(styles, axis=0),
            "speed": token_speeds(len(padded), speed),
        }
        return self.session.run(None, inputs)[0].ravel()
