import type { ChangeInput } from "@palmares/core";
import { useRef, useState } from "react";

import { useSaveChanges } from "@/sync";

import { waitForPaint } from "./waitForPaint";

const BATCH_SIZE = 200;

interface SaveJob {
  leagueId: string;
  changes: Iterator<ChangeInput>;
  matchCount: number;
  onSaved(): void;
}

interface RunningJob extends SaveJob {
  /** Kept when its save fails, so that another attempt loses no change. */
  batch: ChangeInput[];
  savedMatchCount: number;
}

export interface SaveProgress {
  savedCount: number;
  totalCount: number;
  /** Set while the job is stopped by a storage failure. It resumes from the failed batch. */
  retry: (() => void) | null;
}

interface BatchedSave {
  /** Null unless a job is under way. */
  progress: SaveProgress | null;
  /** Ignored while a job is under way, so that a double tap saves once. */
  startSave(job: SaveJob): void;
}

function fillBatch({ batch, changes }: RunningJob): void {
  while (batch.length < BATCH_SIZE) {
    const next = changes.next();
    if (next.done) return;
    batch.push(next.value);
  }
}

/** Saves a long run of changes a batch at a time, drawing the screen between batches. */
export function useBatchedSave(): BatchedSave {
  const saveChanges = useSaveChanges();
  const [progress, setProgress] = useState<SaveProgress | null>(null);
  const activeJob = useRef<RunningJob | null>(null);

  function reportProgress(job: RunningJob, retry: SaveProgress["retry"]): void {
    setProgress({ savedCount: job.savedMatchCount, totalCount: job.matchCount, retry });
  }

  async function runJob(job: RunningJob): Promise<void> {
    reportProgress(job, null);
    await waitForPaint();
    // A double tap on retry starts two loops, and only one of them may finish the job.
    if (activeJob.current !== job) return;
    fillBatch(job);
    if (job.batch.length === 0) {
      activeJob.current = null;
      setProgress(null);
      job.onSaved();
      return;
    }
    try {
      saveChanges(job.leagueId, job.batch);
    } catch {
      reportProgress(job, () => void runJob(job));
      return;
    }
    const matches = job.batch.filter(
      ({ type }) => type === "match.save" || type === "match.delete",
    );
    job.savedMatchCount += matches.length;
    job.batch = [];
    void runJob(job);
  }

  function startSave(job: SaveJob): void {
    if (activeJob.current) return;
    activeJob.current = { ...job, batch: [], savedMatchCount: 0 };
    void runJob(activeJob.current);
  }

  return { progress, startSave };
}
