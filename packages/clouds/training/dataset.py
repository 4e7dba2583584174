"""Augmented views of the training photos, their backbone features and the cross-validation folds."""

import io
import random
from concurrent.futures import ThreadPoolExecutor
from pathlib import Path

import numpy
import onnxruntime
import torch
from PIL import Image, ImageEnhance

INPUT_SIZE = 96
BACKBONE_INPUT_SIZE = 224
VIEW_COUNT = 24
FOLD_COUNT = 6
NEAR_DUPLICATE_SIMILARITY = 0.92


def augment_photo(photo: Image.Image, generator: random.Random) -> Image.Image:
    scale, aspect_ratio = generator.uniform(0.6, 1), generator.uniform(0.87, 1.15)
    width = photo.width * min(1, scale * aspect_ratio)
    height = photo.height * min(1, scale / aspect_ratio)
    left, top = generator.uniform(0, photo.width - width), generator.uniform(0, photo.height - height)
    view = photo.resize(photo.size, Image.BICUBIC, box=(left, top, left + width, top + height))
    if generator.random() < 0.5:
        view = view.transpose(Image.FLIP_LEFT_RIGHT)
    for enhancer in (ImageEnhance.Brightness, ImageEnhance.Contrast, ImageEnhance.Color):
        view = enhancer(view).enhance(generator.uniform(0.8, 1.2))
    return view


def recompress_view(view: Image.Image, generator: random.Random) -> Image.Image:
    """Add the artifacts of the small JPEG that the phone passes to the classifier."""
    buffer = io.BytesIO()
    view.save(buffer, "JPEG", quality=generator.randint(85, 100))
    return Image.open(buffer)


def build_dataset(data_directory: Path, seed: int, thread_count: int) -> dict:
    """Return labels, targets [photo], images [photo, view, y, x, RGB] and features [photo, view, feature].

    View 0 is the unchanged photo. Only data_directory/train and data_directory/backbone are read.
    """
    photo_paths = sorted((data_directory / "train").glob("*/*.jpg"))
    if not photo_paths:
        raise ValueError(f"data_directory={data_directory} has no train/LABEL/*.jpg")
    labels = sorted({path.parent.name for path in photo_paths})
    options = onnxruntime.SessionOptions()
    options.intra_op_num_threads = 1
    backbone = onnxruntime.InferenceSession(data_directory / "backbone" / "mobilenet_v2_features.onnx", options)

    def build_views(photo_index: int) -> tuple[numpy.ndarray, numpy.ndarray]:
        generator = random.Random(f"{seed}:{photo_index}")
        photo = Image.open(photo_paths[photo_index]).convert("RGB").resize((BACKBONE_INPUT_SIZE,) * 2)
        images, features = [], []
        for view_index in range(VIEW_COUNT):
            view = augment_photo(photo, generator) if view_index else photo
            backbone_input = numpy.asarray(view, numpy.float32)[None] / 127.5 - 1
            features.append(backbone.run(None, {"input": backbone_input})[0][0])
            small_view = view.resize((INPUT_SIZE * 7,) * 2, Image.NEAREST).reduce(7)  # Exact area average.
            images.append(numpy.asarray(recompress_view(small_view, generator) if view_index % 2 else small_view))
        return numpy.stack(images), numpy.stack(features)

    with ThreadPoolExecutor(thread_count) as executor:
        images, features = zip(*executor.map(build_views, range(len(photo_paths))))
    return {
        "labels": labels,
        "targets": torch.tensor([labels.index(path.parent.name) for path in photo_paths]),
        "images": torch.from_numpy(numpy.stack(images)),
        "features": torch.from_numpy(numpy.stack(features)),
    }


def standardize_features(features: torch.Tensor) -> torch.Tensor:
    """The square root reduces the skew of the averaged ReLU6 activations."""
    roots = features.clamp_min(0).sqrt()
    return (roots - roots.mean((0, 1))) / (roots.std((0, 1)) + 1e-3)


def assign_folds(features: torch.Tensor, targets: torch.Tensor) -> torch.Tensor:
    """Return each photo's fold index, stratified by target. Near-duplicates share a fold."""
    embeddings = torch.nn.functional.normalize(features[:, 0], dim=1)
    group_indices = torch.arange(len(targets))
    for first, second in (embeddings @ embeddings.T > NEAR_DUPLICATE_SIMILARITY).triu(1).nonzero().tolist():
        group_indices[group_indices == group_indices[second]] = group_indices[first].item()
    groups = group_indices.unique()
    counts = torch.zeros(int(targets.max()) + 1, FOLD_COUNT)
    folds = torch.zeros_like(targets)
    for group_index in groups[torch.randperm(len(groups))]:
        is_member = group_indices == group_index
        fold_index = counts[targets[group_index]].argmin()
        folds[is_member] = fold_index
        counts[targets[group_index], fold_index] += is_member.sum()
    return folds
