"""The teacher: softmax regression on a radial basis kernel of the backbone's features."""

import torch
from torch.nn import functional

from dataset import FOLD_COUNT

PENALTIES = (4e-6, 1.2e-5, 3.6e-5)
KERNEL_COMPONENT_COUNT = 1024
# The teacher is fitted on the means of this many groups of a photo's views.
VIEW_GROUP_COUNT = 4


def compute_kernel_features(features: torch.Tensor) -> torch.Tensor:
    """Return the Nystroem embedding [photo, view, component], with each photo's mean as a landmark."""
    landmarks = features.mean(1)

    def compute_kernel(rows: torch.Tensor) -> torch.Tensor:
        return torch.exp(-torch.cdist(rows, landmarks).square() / features.shape[2])

    eigenvalues, eigenvectors = torch.linalg.eigh(compute_kernel(landmarks))
    projection = eigenvectors[:, -KERNEL_COMPONENT_COUNT:] / eigenvalues[-KERNEL_COMPONENT_COUNT:].sqrt()
    embedding = (compute_kernel(features.flatten(0, 1)) @ projection).unflatten(0, features.shape[:2])
    return embedding - embedding.mean((0, 1))


def compute_teacher_logits(
    embedding: torch.Tensor, targets: torch.Tensor, is_fitted: torch.Tensor, penalty: float
) -> torch.Tensor:
    """Fit on the photos of is_fitted and return the logits of every view of every photo."""
    inputs = embedding.unflatten(1, (VIEW_GROUP_COUNT, -1)).mean(2)[is_fitted].flatten(0, 1)
    view_targets = targets[is_fitted].repeat_interleave(VIEW_GROUP_COUNT)
    layer = torch.nn.Linear(inputs.shape[1], int(targets.max()) + 1)
    optimizer = torch.optim.LBFGS(layer.parameters(), max_iter=80, history_size=10, line_search_fn="strong_wolfe")

    def compute_loss() -> torch.Tensor:
        optimizer.zero_grad()
        loss = functional.cross_entropy(layer(inputs), view_targets) + penalty * layer.weight.square().sum()
        loss.backward()
        return loss

    optimizer.step(compute_loss)
    return layer(embedding).detach()


def select_teacher(features: torch.Tensor, targets: torch.Tensor, folds: torch.Tensor) -> dict:
    """Return the embedding, penalty and out-of-fold logits with the lowest cross-validated log loss."""
    embedding = compute_kernel_features(features)
    candidates = []
    for penalty in PENALTIES:
        logits = torch.zeros(len(targets), int(targets.max()) + 1)
        for fold_index in range(FOLD_COUNT):
            is_held_out = folds == fold_index
            view_logits = compute_teacher_logits(embedding, targets, ~is_held_out, penalty)
            logits[is_held_out] = view_logits[is_held_out].mean(1)
        loss = functional.cross_entropy(logits, targets).item()
        accuracy = (logits.argmax(1) == targets).float().mean()
        print(f"teacher {penalty=} {loss=:.3f} {accuracy=:.3f}", flush=True)
        candidates.append({"loss": loss, "embedding": embedding, "penalty": penalty, "out_of_fold_logits": logits})
    return min(candidates, key=lambda candidate: candidate["loss"])
