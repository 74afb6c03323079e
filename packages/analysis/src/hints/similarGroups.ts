import { computeHammingDistance, parseHash, type ParsedHash } from '../hammingDistance';
import { isWithinRetakeInterval, type TimedPhoto } from './timeline';

export const MAX_SIMILAR_HASH_DISTANCE = 10;

/** An element of a disjoint-set forest. A root has no `parent`. */
interface PhotoNode {
  photo: TimedPhoto;
  hash: ParsedHash;
  parent: PhotoNode | null;
}

function createNode(photo: TimedPhoto): PhotoNode {
  return { photo, hash: parseHash(photo.measurements.perceptualHash), parent: null };
}

function findRoot(node: PhotoNode): PhotoNode {
  let root = node;
  while (root.parent) {
    root = root.parent;
  }
  return root;
}

function mergeWithEarlierNodes(nodes: readonly PhotoNode[], nodeIndex: number): void {
  const node = nodes[nodeIndex]!;
  let root = node;
  for (let index = nodeIndex - 1; index >= 0; index--) {
    const earlier = nodes[index]!;
    if (!isWithinRetakeInterval(node.photo, earlier.photo)) {
      return;
    }
    const earlierRoot = findRoot(earlier);
    if (
      earlierRoot !== root &&
      computeHammingDistance(node.hash, earlier.hash) <= MAX_SIMILAR_HASH_DISTANCE
    ) {
      root.parent = earlierRoot;
      root = earlierRoot;
    }
  }
}

/**
 * Returns the connected components, of two or more photos, of the relation "within 10 s and within
 * Hamming distance 10". Each keeps the order of `timeline`.
 */
export function findSimilarGroups(timeline: readonly TimedPhoto[]): TimedPhoto[][] {
  const nodes = timeline.map(createNode);
  nodes.forEach((_, index) => mergeWithEarlierNodes(nodes, index));

  const groupsByRoot = new Map<PhotoNode, TimedPhoto[]>();
  for (const node of nodes) {
    const root = findRoot(node);
    const group = groupsByRoot.get(root) ?? [];
    group.push(node.photo);
    groupsByRoot.set(root, group);
  }
  return [...groupsByRoot.values()].filter((group) => group.length > 1);
}
