"""Calibration of the network's output, and the files that the TypeScript package reads."""

import base64
import json
from pathlib import Path

import torch
from torch.nn import functional
from torch.nn.utils.fusion import fuse_conv_bn_eval

from dataset import INPUT_SIZE
from student import Student, predict_logits

PACKAGE_DIRECTORY = Path(__file__).parent.parent
# Missing these labels costs more than reporting them wrongly. In the teacher's cross-validation, this logit bias
# raises the recall of rain clouds by 9 points and lowers accuracy by under 1 point.
CAUTION_LABELS = ("cumulonimbus", "nimbostratus", "not-sky")
CAUTION_BIAS = 0.4
MAX_INT16 = 32767


def fit_temperature(logits: torch.Tensor, targets: torch.Tensor) -> float:
    temperatures = torch.arange(0.5, 2, 0.01).tolist()
    return min(temperatures, key=lambda temperature: functional.cross_entropy(logits / temperature, targets))


def estimate_temperature(
    held_out_logits: torch.Tensor, teacher_logits: torch.Tensor, targets: torch.Tensor, is_held_out: torch.Tensor
) -> float:
    """Fit on the held-out fold, and correct for that fold's difficulty with the teacher's out-of-fold logits."""
    held_out_targets = targets[is_held_out]
    teacher_fold_temperature = fit_temperature(teacher_logits[is_held_out], held_out_targets)
    correction = fit_temperature(teacher_logits, targets) / teacher_fold_temperature
    return fit_temperature(held_out_logits, held_out_targets) * correction


@torch.no_grad()
def apply_calibration(student: Student, labels: list[str], temperature: float) -> None:
    student.classifier.weight /= temperature
    biases = torch.tensor([CAUTION_BIAS * (label in CAUTION_LABELS) for label in labels])
    student.classifier.bias.div_(temperature).add_(biases)


def describe_layer(weight: torch.Tensor, bias: torch.Tensor) -> dict:
    """Quantise weight [output, input] to little-endian int16, with one scale per output."""
    scales = weight.abs().amax(1).clamp_min(1e-12) / MAX_INT16
    quantized = (weight / scales[:, None]).round().numpy().astype("<i2")
    base64_text = base64.b64encode(quantized.tobytes()).decode()
    return {"scales": scales.tolist(), "biases": bias.tolist(), "weights": base64_text}


@torch.no_grad()
def write_model(student: Student, labels: list[str]) -> None:
    student.eval()
    convolutions = []
    for convolution, normalization, _activation in student.blocks:
        fused = fuse_conv_bn_eval(convolution, normalization)
        weight = fused.weight.permute(0, 2, 3, 1).flatten(1)
        convolutions.append({"stride": convolution.stride[0], **describe_layer(weight, fused.bias)})
    classifier = describe_layer(student.classifier.weight, student.classifier.bias)
    model = {"labels": labels, "convolutions": convolutions, "classifier": classifier}
    (PACKAGE_DIRECTORY / "src" / "weights.generated.json").write_text(json.dumps(model) + "\n")


def write_parity_fixture(student: Student) -> None:
    """test/parity.test.ts generates the same image."""
    y, x, channel = torch.meshgrid(torch.arange(INPUT_SIZE), torch.arange(INPUT_SIZE), torch.arange(3), indexing="ij")
    image = 70 + 45 * channel + y // 3 + ((x * x // 40 + 3 * y) % 60 - 30).abs() * (3 - channel)
    logits = predict_logits(student, image[None])[0]
    fixture = {"logits": logits.tolist(), "probabilities": logits.softmax(0).tolist()}
    (PACKAGE_DIRECTORY / "test" / "fixtures" / "parity.generated.json").write_text(json.dumps(fixture) + "\n")
