/** Returns what `operation` writes to stdout, including the log of an app that it builds. */
export async function captureStdout(operation: () => Promise<void>): Promise<string> {
  const writeSpy = jest.spyOn(process.stdout, "write").mockReturnValue(true);
  try {
    await operation();
    return writeSpy.mock.calls.map(([chunk]) => chunk).join("");
  } finally {
    writeSpy.mockRestore();
  }
}
