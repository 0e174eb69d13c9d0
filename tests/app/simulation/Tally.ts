/** Where things physically are. It shares no code with the rules. */
export class Tally {
  counts = new Map();

  at(place, thing) {
    return this.counts.get(`${thing} at ${place}`) ?? 0;
  }

  add(place, thing, qty) {
    const left = this.at(place, thing) + qty;
    if (left < 0) throw new Error(`The story took ${thing} that ${place} doesn't have`);
    this.counts.set(`${thing} at ${place}`, left);
  }

  take(place, thing, qty) {
    this.add(place, thing, -qty);
  }
}
