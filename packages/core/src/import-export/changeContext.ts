export interface ChangeContext {
  nowMs: number;
  createId(): string;
}
