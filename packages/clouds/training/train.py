"""Train the sky classifier and write its weights and its parity fixture. See docs/cloud-model.md."""

import argparse
from collections.abc import Callable
from pathlib import Path

import torch

from dataset import assign_folds, build_dataset, standardize_features
from export import apply_calibration, estimate_temperature, write_model, write_parity_fixture
from student import Student, compute_feature_components, predict_logits, train_student
from teacher import compute_teacher_logits, select_teacher

EPOCH_COUNT = 20
FINE_TUNING_EPOCH_COUNT = 5


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("data_directory", type=Path, help="contains train/LABEL/*.jpg and backbone/")
    parser.add_argument("--seed", type=int, default=1)
    parser.add_argument("--thread-count", type=int, default=2)
    parser.add_argument("--checkpoint-directory", type=Path, help="stores each completed stage, to resume from")
    return parser.parse_args()


def main() -> None:
    arguments = parse_arguments()
    torch.set_num_threads(arguments.thread_count)
    torch.set_flush_denormal(True)

    def run_stage(name: str, compute_result: Callable):
        """Each stage is seeded separately, so that a resumed run equals an uninterrupted one."""
        torch.manual_seed(arguments.seed)
        if arguments.checkpoint_directory is None:
            return compute_result()
        checkpoint_path = arguments.checkpoint_directory / f"{name}-{arguments.seed}.pt"
        if not checkpoint_path.exists():
            checkpoint_path.parent.mkdir(parents=True, exist_ok=True)
            torch.save(compute_result(), checkpoint_path)
        return torch.load(checkpoint_path)

    dataset = run_stage(
        "dataset", lambda: build_dataset(arguments.data_directory, arguments.seed, arguments.thread_count)
    )
    targets, features = dataset["targets"], standardize_features(dataset["features"])
    dataset["components"] = run_stage("components", lambda: compute_feature_components(features))
    folds = run_stage("folds", lambda: assign_folds(features, targets))
    teacher = run_stage("teacher", lambda: select_teacher(features, targets, folds))
    torch.manual_seed(arguments.seed)
    student = Student(len(dataset["labels"]))

    def distill_teacher(is_fitted: torch.Tensor, epoch_count: int, learning_rate: float) -> dict:
        teacher_logits = compute_teacher_logits(teacher["embedding"], targets, is_fitted, teacher["penalty"])
        return train_student(student, dataset, teacher_logits, is_fitted, epoch_count, learning_rate)

    is_held_out = folds == 0
    student.load_state_dict(run_stage("student", lambda: distill_teacher(~is_held_out, EPOCH_COUNT, 0.008)))
    held_out_logits = predict_logits(student, dataset["images"][is_held_out, 0])
    print(f"held-out accuracy={(held_out_logits.argmax(1) == targets[is_held_out]).float().mean():.3f}", flush=True)
    student.load_state_dict(
        run_stage("fine-tuned", lambda: distill_teacher(folds >= 0, FINE_TUNING_EPOCH_COUNT, 0.002))
    )
    temperature = estimate_temperature(held_out_logits, teacher["out_of_fold_logits"], targets, is_held_out)
    print(f"{temperature=:.2f}")
    apply_calibration(student, dataset["labels"], temperature)
    write_model(student, dataset["labels"])
    write_parity_fixture(student)


if __name__ == "__main__":
    main()
