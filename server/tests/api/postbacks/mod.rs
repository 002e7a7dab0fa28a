mod attribution;
mod commission;
mod duplicates;
mod link_codes;
mod parameters;
mod refunds;
mod test_mode;
