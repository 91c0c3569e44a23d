/** A PushGateway that has permission and only records its calls. */
export function createPushGatewayMock() {
  return {
    register: jest.fn(async (): Promise<string | null> => null),
    hasPermission: jest.fn(async () => true),
    schedule: jest.fn(async () => {}),
    cancel: jest.fn(async () => {}),
    addTapListener: jest.fn(() => () => {}),
  };
}
