import type { Position } from "@/lib/domain";

export const POSITION_LABELS: Record<Position, string> = {
  setter: "Setter",
  opposite: "Opposite",
  outside: "Outside",
  middle: "Middle",
  libero: "Libero",
};

export const POSITION_CODES: Record<Position, string> = {
  setter: "S",
  opposite: "OPP",
  outside: "OH",
  middle: "MB",
  libero: "L",
};
