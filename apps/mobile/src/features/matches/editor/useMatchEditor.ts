import type { MatchDraft } from "@palmares/core";
import { useEffect, useState } from "react";

import { useCurrentLeague } from "@/features/league-home/useCurrentLeague";
import { useServices } from "@/services/context";
import type { KeyValueStorage, PickedImage } from "@/services/types";
import { readJson, writeJson } from "@/storage/json";
import { type LeagueView, useAccountStorage, usePhotoActions } from "@/sync";

import {
  createEditorState,
  type EditorState,
  type EditorStep,
  type LogMatchParams,
} from "./editorState";

export interface MatchEditor extends EditorState {
  isDirty: boolean;
  /** Whether this step is as an earlier run of the app left it. */
  isRestored: boolean;
  setStep(step: EditorStep): void;
  updateDraft(update: (draft: MatchDraft) => MatchDraft): void;
  addPhotos(images: PickedImage[]): Promise<void>;
  removePhoto(photoId: string): void;
  /** Returns to the state that the route asked for, and deletes the draft's photos. */
  discard(): void;
  /** Call after a save, which takes over the photos. */
  clearStoredState(): void;
}

function readStoredState(
  storage: KeyValueStorage,
  key: string,
  league: LeagueView,
): EditorState | undefined {
  const state = readJson<EditorState>(storage, key);
  // The app can be killed between saving a new match and clearing its draft.
  const isSaved = state?.original === null && league.matchesById.has(state.draft.id);
  return isSaved ? undefined : state;
}

/** The editor's state. Every change is stored, so that it survives the app being closed. */
export function useMatchEditor(params: LogMatchParams): MatchEditor {
  const league = useCurrentLeague();
  const storage = useAccountStorage();
  const { createId } = useServices();
  const { storePhotos, discardPhotos } = usePhotoActions();
  const storageKey = `draft/${league.records.league.id}/${params.matchId ?? "new"}`;
  const [initialState] = useState(() => createEditorState(league, params, createId()));
  const [restoredState, setRestoredState] = useState(() =>
    readStoredState(storage, storageKey, league),
  );
  const [state, setState] = useState(restoredState ?? initialState);
  const isDirty =
    state.photos.length > 0 || JSON.stringify(state.draft) !== JSON.stringify(initialState.draft);

  useEffect(() => {
    try {
      if (isDirty) writeJson(storage, storageKey, state);
      else storage.remove(storageKey);
    } catch {
      // The draft is still in memory, and saving the match reports a full disk.
    }
  }, [storage, storageKey, state, isDirty]);

  return {
    ...state,
    isDirty,
    isRestored: restoredState !== undefined,
    setStep(step) {
      setRestoredState(undefined);
      setState((current) => ({ ...current, step }));
    },
    updateDraft: (update) => setState((current) => ({ ...current, draft: update(current.draft) })),
    async addPhotos(images) {
      const photos = await storePhotos(images);
      setState((current) => ({ ...current, photos: [...current.photos, ...photos] }));
    },
    removePhoto(photoId) {
      setState((current) => ({
        ...current,
        photos: current.photos.filter(({ id }) => id !== photoId),
      }));
      discardPhotos([{ id: photoId }]);
    },
    discard() {
      storage.remove(storageKey);
      discardPhotos(state.photos);
      setRestoredState(undefined);
      setState(initialState);
    },
    clearStoredState: () => storage.remove(storageKey),
  };
}
