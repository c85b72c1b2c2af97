let openActivityCount = 0;

/**
 * Runs something that hands the screen to the system, such as a picker or the share sheet. On
 * Android the app goes to the background meanwhile, which must not engage the app lock.
 */
export async function runExternalActivity<Result>(
  activity: () => Promise<Result>,
): Promise<Result> {
  openActivityCount += 1;
  try {
    return await activity();
  } finally {
    openActivityCount -= 1;
  }
}

export function isExternalActivityOpen(): boolean {
  return openActivityCount > 0;
}
