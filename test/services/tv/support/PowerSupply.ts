/** The power of one boot. After a cut, no call of that boot takes effect or returns. */
export class PowerSupply {
  isOn = true;
  private remainingStepCount = Infinity;

  constructor(private readonly onCut: () => void) {}

  cutPower() {
    if (this.isOn) {
      this.isOn = false;
      this.onCut();
    }
  }

  /** Cuts the power at the `stepCount`th start or end of a call from now on. */
  cutPowerAfter(stepCount: number) {
    this.remainingStepCount = stepCount;
  }

  /** Wraps an object whose methods are all asynchronous. */
  connect<Target extends object>(target: Target): Target {
    return new Proxy(target, {
      get:
        (_, name) =>
        async (...parameters: unknown[]) => {
          await this.countStep();
          try {
            return await (target as any)[name](...parameters);
          } finally {
            await this.countStep();
          }
        },
    });
  }

  private countStep() {
    this.remainingStepCount -= 1;
    if (this.remainingStepCount <= 0) {
      this.cutPower();
    }
    return this.isOn ? undefined : new Promise(() => {});
  }
}
