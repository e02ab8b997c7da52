import type { Amount } from '../model';
import type { Counter } from './slices';

/** The running net, from zero before the first trade. Floating point, since it is only drawn. */
export type Curve = [trades: number, net: number][];

const MOST_STRETCHES = 80;

/** Keeps the lowest and highest point of each stretch, so that no peak or fall is smoothed away. */
function thinned(nets: number[]): Curve {
  const size = Math.ceil(nets.length / MOST_STRETCHES);
  const kept = new Set([0, nets.length - 1]);
  for (let start = 0; start < nets.length; start += size) {
    const stretch = nets.slice(start, start + size);
    kept.add(start + stretch.indexOf(Math.min(...stretch)));
    kept.add(start + stretch.indexOf(Math.max(...stretch)));
  }
  return [...kept].sort((a, b) => a - b).map((trades) => [trades, nets[trades] ?? 0]);
}

export function createCurve(): Counter<Amount | null, Curve> {
  let net = 0;
  const nets = [net];
  return {
    add: (amount) => void nets.push((net += Number(amount))),
    figures: () => thinned(nets),
  };
}
