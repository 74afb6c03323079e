import { computeHammingDistance, parseHash, type ParsedHash } from '../hammingDistance';
import type { MeasuredPhoto } from './hint';

export const MAX_SIMILAR_HASH_DISTANCE = 10;
const MAX_SIMILAR_INTERVAL_MS = 10_000;

/** An element of a disjoint-set forest. A root has no `parent`. */
interface PhotoNode {
  photo: MeasuredPhoto;
  takenAt: number;
  hash: ParsedHash;
  parent: PhotoNode | null;
}

function createSortedNodes(photos: readonly MeasuredPhoto[]): PhotoNode[] {
  const nodes: PhotoNode[] = [];
  for (const photo of photos) {
    if (photo.takenAt !== null) {
      const hash = parseHash(photo.measurements.perceptualHash);
      nodes.push({ photo, takenAt: photo.takenAt, hash, parent: null });
    }
  }
  return nodes.sort(
    (a, b) => a.takenAt - b.takenAt || (a.photo.photoId < b.photo.photoId ? -1 : 1),
  );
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
    if (node.takenAt - earlier.takenAt > MAX_SIMILAR_INTERVAL_MS) {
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
 * Hamming distance 10". Each is sorted by capture time, then by `photoId`.
 */
export function findSimilarGroups(photos: readonly MeasuredPhoto[]): MeasuredPhoto[][] {
  const nodes = createSortedNodes(photos);
  nodes.forEach((_, index) => mergeWithEarlierNodes(nodes, index));

  const groupsByRoot = new Map<PhotoNode, MeasuredPhoto[]>();
  for (const node of nodes) {
    const root = findRoot(node);
    const group = groupsByRoot.get(root) ?? [];
    group.push(node.photo);
    groupsByRoot.set(root, group);
  }
  return [...groupsByRoot.values()].filter((group) => group.length > 1);
}
