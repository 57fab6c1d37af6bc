export { DragList as SortableList } from './DragList';
