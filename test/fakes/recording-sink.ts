export class RecordingSink {
  events = [];

  report(eventName, code) {
    this.events.push({ eventName, code });
  }
}
