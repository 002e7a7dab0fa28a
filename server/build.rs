fn main() {
    // `rust_i18n::i18n!` embeds these files without telling Cargo that it depends on them.
    println!("cargo::rerun-if-changed=locales");
}
