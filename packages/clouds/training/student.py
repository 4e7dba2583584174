"""The bundled network and its distillation from the teacher."""

import torch
from torch import nn
from torch.nn import functional

# (output channel count, stride) of each 3x3 convolution.
CONVOLUTIONS = ((16, 2), (24, 2), (48, 2), (48, 1), (80, 2), (128, 1))
FEATURE_COMPONENT_COUNT = 64
BATCH_SIZE = 64
DISTILLATION_TEMPERATURE = 2


class Student(nn.Module):
    def __init__(self, label_count: int) -> None:
        super().__init__()
        blocks, input_channel_count = [], 3
        for channel_count, stride in CONVOLUTIONS:
            convolution = nn.Conv2d(input_channel_count, channel_count, 3, stride, 1, bias=False)
            blocks.append(nn.Sequential(convolution, nn.BatchNorm2d(channel_count), nn.ReLU(inplace=True)))
            input_channel_count = channel_count
        self.blocks = nn.Sequential(*blocks).to(memory_format=torch.channels_last)
        self.classifier = nn.Linear(input_channel_count, label_count)
        # Regresses the backbone's principal components during training; not exported.
        self.feature_head = nn.Linear(input_channel_count, FEATURE_COMPONENT_COUNT)

    def forward(self, images: torch.Tensor) -> tuple[torch.Tensor, torch.Tensor]:
        """images is [batch, y, x, RGB], from 0 to 255. Returns (logits, feature components)."""
        pooled = self.blocks(images.permute(0, 3, 1, 2).float().div(127.5).sub_(1)).mean((2, 3))
        return self.classifier(pooled), self.feature_head(pooled)


@torch.no_grad()
def predict_logits(student: Student, images: torch.Tensor) -> torch.Tensor:
    """Return the mean logits of each image and its horizontal mirror image."""
    student.eval()
    return (student(images)[0] + student(images.flip(2))[0]) / 2


def compute_feature_components(features: torch.Tensor) -> torch.Tensor:
    components = features @ torch.pca_lowrank(features[:, :4].flatten(0, 1), FEATURE_COMPONENT_COUNT, niter=4)[2]
    return components / components.std()


def train_student(
    student: Student,
    dataset: dict,
    teacher_logits: torch.Tensor,
    is_fitted: torch.Tensor,
    epoch_count: int,
    learning_rate: float,
) -> dict:
    """Train on every view of the photos of is_fitted and return the state dictionary."""
    # The mean over a photo's views is a lower-variance target than one view's logits.
    mixed_logits = (teacher_logits + teacher_logits.mean(1, keepdim=True)) / 2
    soft_targets = (mixed_logits / DISTILLATION_TEMPERATURE).softmax(2)
    samples = torch.cartesian_prod(is_fitted.nonzero()[:, 0], torch.arange(teacher_logits.shape[1]))
    batch_count = len(samples) // BATCH_SIZE
    optimizer = torch.optim.AdamW(student.parameters(), weight_decay=0.05, fused=True)
    schedule = torch.optim.lr_scheduler.OneCycleLR(optimizer, learning_rate, epoch_count * batch_count, pct_start=0.15)
    for epoch_index in range(epoch_count):
        student.train()
        loss_sum = 0.0
        for batch in samples[torch.randperm(len(samples))].split(BATCH_SIZE)[:batch_count]:
            photo_indices, view_indices = batch.T
            images = dataset["images"][photo_indices, view_indices]
            logits, components = student(images.flip(2) if torch.rand(()) < 0.5 else images)
            teacher_loss = functional.cross_entropy(
                logits / DISTILLATION_TEMPERATURE, soft_targets[photo_indices, view_indices]
            )
            label_loss = functional.cross_entropy(logits, dataset["targets"][photo_indices])
            feature_loss = functional.mse_loss(components, dataset["components"][photo_indices, view_indices])
            loss = 4 * teacher_loss + 0.1 * label_loss + 2 * feature_loss
            optimizer.zero_grad()
            loss.backward()
            optimizer.step()
            schedule.step()
            loss_sum += loss.item()
        print(f"student {epoch_index=} loss={loss_sum / batch_count:.3f}", flush=True)
    return student.state_dict()
