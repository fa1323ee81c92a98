/** The power of one boot. After a cut, no call of that boot takes effect or returns. */
export class PowerSupply {
  isOn = true;
  private remainingCallCount = Infinity;

  constructor(private readonly onCut: () => void) {}

  cutPower() {
    if (this.isOn) {
      this.isOn = false;
      this.onCut();
    }
  }

  /** Cuts the power at the `stepCount`th start or end of a call from now on. */
  cutPowerAfter(stepCount: number) {
    this.remainingCallCount = stepCount;
  }

  /** Wraps an object whose methods are all asynchronous. */
  connect<Target extends object>(target: Target): Target {
    return new Proxy(target, {
      get:
        (_, name) =>
        async (...parameters: unknown[]) => {
          await this.passStep();
          try {
            return await (target as any)[name](...parameters);
          } finally {
            await this.passStep();
          }
        },
    });
  }

  private passStep() {
    this.remainingCallCount -= 1;
    if (this.remainingCallCount <= 0) {
      this.cutPower();
    }
    return this.isOn ? undefined : new Promise(() => {});
  }
}
