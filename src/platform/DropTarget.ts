import type { ComponentType, ReactNode } from 'react';

import type { PickedFile } from './Pickers';

export interface DropTargetProps {
  children: ReactNode;
  /** Reports whether a drag from another app is over the view. */
  onHoverChange: (isHovering: boolean) => void;
  /** `droppedFiles` resolves once the files are readable, and rejects as a picker does. */
  onDrop: (droppedFiles: Promise<PickedFile[]>) => void;
}

/** A view that fills its parent and accepts files dragged from another app. */
export type DropTarget = ComponentType<DropTargetProps>;
