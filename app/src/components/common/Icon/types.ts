export interface OutlineProps {
  path: string;
  side: number;
  color: string;
}
