export const MAX_RESTORE_MEGABYTES = 100;

/** Why a file cannot be restored. */
export type RestoreProblem =
  | { kind: 'tooLarge' }
  | { kind: 'empty' }
  | { kind: 'notJson' }
  | { kind: 'truncated' }
  | { kind: 'notAnExport' }
  | { kind: 'laterVersion'; version: number }
  | { kind: 'invalidField'; path: string };

/** `message` is written for the user. */
export class RestoreFileError extends Error {
  constructor(
    readonly problem: RestoreProblem,
    options?: ErrorOptions,
  ) {
    super(describeProblem(problem), options);
  }
}

function describeProblem(problem: RestoreProblem): string {
  switch (problem.kind) {
    case 'tooLarge':
      return `This file is larger than ${MAX_RESTORE_MEGABYTES} MB, the most that can be restored.`;
    case 'empty':
      return 'This file is empty. Export it again and choose the new copy.';
    case 'notJson':
      return 'This file is not UTF-8 JSON, so it is damaged or not a Sleep Journal export.';
    case 'truncated':
      return 'This file is cut short. Copy it to this phone again, or export it again.';
    case 'notAnExport':
      return 'This file is not a Sleep Journal export.';
    case 'laterVersion':
      return `This file comes from a newer Sleep Journal (export version ${problem.version}). Update the app, then try again.`;
    case 'invalidField':
      return `This export is damaged: ${problem.path} is missing or not valid.`;
  }
}
