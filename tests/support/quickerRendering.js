// React records a stack for every element that it makes, and Jest has asked for 100 frames of each.
Error.stackTraceLimit = 5;

// React times every component, and the preset's mock of this clock would remember each reading.
performance.now = Date.now;
