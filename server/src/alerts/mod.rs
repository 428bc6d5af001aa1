//! Storm alerts: which device is told what, and the at-most-once fan-out.

mod batch;
mod circuit_breaker;
mod darkness;
mod dispatcher;
mod message;
mod rule;

pub use self::dispatcher::{AlertDispatcher, BATCH_SIZE, MAX_CONCURRENT_PUSHES};
