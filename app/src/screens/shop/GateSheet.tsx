interface Props {
  pathId: string;
  stageId: string;
  onClose: () => void;
}

export function GateSheet(_props: Props): null {
  return null;
}
