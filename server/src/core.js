// `#core` leads here: the workspace's package name does not resolve once the root is packed.
export * from '../../core/index.js';
