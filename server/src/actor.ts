/**
 * Who performs an action. An administrator is an `administrator` in the console's routes and a `member` in the app's.
 * The `userId` of an import is the administrator who confirmed it.
 */
export interface Actor {
  kind: 'visitor' | 'member' | 'administrator' | 'import';
  userId: string | null;
}

export const VISITOR: Actor = { kind: 'visitor', userId: null };
